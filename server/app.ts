import type { Writable } from 'node:stream';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { type AppleApi, connectApple } from './auth/appleApi';
import { warnAboutMissingAppleKey } from './auth/appleTokens';
import { type IdentityTrust, trustProviders } from './auth/identityTokens';
import { addAuthRoutes } from './auth/routes';
import { closeRoutesByDefault, OPEN_TO_GUESTS } from './auth/signIns';
import { openDatabase } from './db/database';
import { upgradeDatabase } from './db/upgrade';
import { createKeyring, type Keyring } from './encryption/keyring';
import { addEncryptionRoutes } from './encryption/routes';
import { addEntryRoutes } from './entries/routes';
import { sendError, setErrorHandlers } from './http/errors';
import { setCommonHeaders } from './http/headers';
import { describeApi } from './http/openapi';
import { warnAboutUntrustedProxies } from './http/proxyWarning';
import { RequestLogController } from './http/requestLog';
import { validateWithValibot } from './http/validation';
import { createLimiter } from './limits/limiter';
import { connectMailer } from './mail/mailer';
import { addPageRoutes } from './pages/routes';
import type { Companion } from './reflect/companion';
import { addReflectRoutes } from './reflect/routes';
import { addReportRoutes } from './reports/routes';
import type { ServerSettings } from './settings';
import { sweepExpiredRows } from './sweep';

export interface ServerParts {
  settings: ServerSettings;
  companion: Companion;
  identityTrust?: IdentityTrust;
  appleApi?: AppleApi | null;
  keyring?: Keyring;
  log?: { level?: string; stream?: Writable };
}

// The longest chat, with every character an escaped emoji, is about 300 kB.
const BODY_LIMIT_BYTES = 512 * 1024;

// Ends a connection whose client has stopped reading. Exceeds two model calls of the longest MODEL_TIMEOUT_MS.
const SOCKET_TIMEOUT_MS = 300_000;

export const buildServer = async ({
  settings,
  companion,
  identityTrust = trustProviders(settings),
  appleApi = connectApple(settings),
  keyring = createKeyring(settings.DIARY_KEY),
  log,
}: ServerParts): Promise<FastifyInstance> => {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: settings.REQUEST_TIMEOUT_MS,
    http: {
      headersTimeout: settings.REQUEST_TIMEOUT_MS,
      // By default, Node checks these two timeouts every 30 seconds.
      connectionsCheckingInterval: 1000,
    },
    connectionTimeout: SOCKET_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    logController: new RequestLogController(),
    logger: {
      ...log,
      serializers: {
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      },
    },
  });
  await upgradeDatabase(settings.DATABASE_URL, keyring);
  const { db, close } = openDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_TIMEOUT_MS,
  );
  const limiter = createLimiter(db, settings.AUTH_SECRET);

  const context = {
    settings,
    db,
    keyring,
    limiter,
    sendMail: connectMailer(settings),
    appleApi,
    log: app.log,
  };
  app.addHook('onListen', async () => warnAboutMissingAppleKey(context));
  app.addHook('onClose', close);
  sweepExpiredRows(app, context);

  setErrorHandlers(app);
  const api = validateWithValibot(app);
  await setCommonHeaders(app);
  warnAboutUntrustedProxies(app);
  closeRoutesByDefault(app, db);
  await describeApi(app);

  api.get(
    '/health',
    {
      config: OPEN_TO_GUESTS,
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
  addReflectRoutes(api, context, companion);
  addReportRoutes(api, context);
  addAuthRoutes(api, context, identityTrust);
  addEntryRoutes(api, context);
  addEncryptionRoutes(api, context);
  addPageRoutes(api, context);
  return app;
};
