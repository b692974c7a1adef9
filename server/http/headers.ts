import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export const setCommonHeaders = async (app: FastifyInstance): Promise<void> => {
  await app.register(helmet, {
    // JSON loads nothing. The web pages set a policy of their own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });
  app.addHook('onSend', async (_, reply) => {
    reply.header('cache-control', 'no-store');
    // A connection kept alive after its last response would delay the shutdown until its deadline.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
};
