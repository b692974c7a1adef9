import type { Writable } from 'node:stream';
import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { openDatabase } from './db/database';
import { answerErrorsByCode, traceOf } from './http/errors';
import { describeApi } from './http/openapi';
import { validateWithValibot } from './http/validation';
import { createLimiter, HOUR } from './limits/limiter';
import { createModelBudget } from './limits/modelBudget';
import type { Companion } from './reflect/companion';
import { addReflectRoutes } from './reflect/routes';
import type { ServerSettings } from './settings';

export interface ServerParts {
  settings: ServerSettings;
  companion: Companion;
  log?: { level?: string; stream?: Writable };
}

// The longest chat, with every character an escaped emoji, is about 300 kB.
const BODY_LIMIT_BYTES = 512 * 1024;

export const buildServer = async ({
  settings,
  companion,
  log,
}: ServerParts): Promise<FastifyInstance> => {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: {
      ...log,
      serializers: {
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      },
    },
  });
  const { db, close } = await openDatabase(settings.DATABASE_URL);
  const limiter = createLimiter(db, settings.AUTH_SECRET);

  const sweep = setInterval(() => {
    limiter
      .forgetExpired()
      .catch(error => app.log.error({ failure: traceOf(error) }, 'sweep'));
  }, HOUR * 1000);
  app.addHook('onClose', () => {
    clearInterval(sweep);
    return close();
  });

  answerErrorsByCode(app);
  const api = validateWithValibot(app);
  await app.register(helmet);
  await describeApi(app);

  api.get(
    '/health',
    {
      schema: {
        summary: '200 while the database answers',
        response: { 200: v.object({ ok: v.boolean() }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  );
  addReflectRoutes(api, companion, createModelBudget(limiter, settings));
  return app;
};
