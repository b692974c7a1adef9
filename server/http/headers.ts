import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export const setCommonHeaders = (app: FastifyInstance): void => {
  // @fastify/helmet would rebuild this middleware on every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onSend', async (_, reply) => {
    reply.header('cache-control', 'no-store');
    // A connection kept alive after its last answer would hold up the shutdown for over a minute.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
};
