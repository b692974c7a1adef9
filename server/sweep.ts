import type { FastifyInstance } from 'fastify';
import { createEmailCodes } from './auth/emailCodes';
import type { Context } from './context';
import { deleteExpiredCheckpoints } from './entries/checkpoints';
import { traceOf } from './http/errors';
import { HOUR } from './limits/limiter';

export const sweepExpiredRows = (
  app: FastifyInstance,
  { db, limiter, settings }: Context,
): void => {
  const codes = createEmailCodes(db, settings.AUTH_SECRET);
  const timer = setInterval(() => {
    Promise.all([
      limiter.forgetExpired(),
      codes.forgetExpired(),
      deleteExpiredCheckpoints(db),
    ]).catch(error => app.log.error({ failure: traceOf(error) }, 'sweep'));
  }, HOUR * 1000);
  app.addHook('onClose', async () => clearInterval(timer));
};
