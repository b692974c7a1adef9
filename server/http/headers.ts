import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export const setCommonHeaders = async (app: FastifyInstance): Promise<void> => {
  await app.register(helmet);
  app.addHook('onSend', async (_, reply) => {
    reply.header('cache-control', 'no-store');
    // A connection kept alive after its last answer would hold up the shutdown for over a minute.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
};
