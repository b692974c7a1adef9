import type { FastifyInstance } from 'fastify';
import { deleteExpiredEmailCodes } from './auth/emailCodes';
import { deleteExpiredSignIns } from './auth/signIns';
import type { Context } from './context';
import { deleteExpiredCheckpoints } from './entries/checkpoints';
import { getErrorTrace } from './http/errors';
import { HOUR } from './limits/limiter';

export const sweepExpiredRows = (
  app: FastifyInstance,
  { db, limiter }: Context,
): void => {
  const timer = setInterval(() => {
    Promise.all([
      limiter.deleteExpired(),
      deleteExpiredEmailCodes(db),
      deleteExpiredSignIns(db),
      deleteExpiredCheckpoints(db),
    ]).catch(error =>
      app.log.error({ failure: getErrorTrace(error) }, 'sweep'),
    );
  }, HOUR * 1000);
  app.addHook('onClose', async () => clearInterval(timer));
};
