import type { FastifyBaseLogger } from 'fastify';
import type { AppleApi } from './auth/appleApi';
import type { Database } from './db/database';
import type { Keyring } from './encryption/keyring';
import type { Limiter } from './limits/limiter';
import type { SendMail } from './mail/mailer';
import type { ServerSettings } from './settings';

/** What routes share. */
export interface Context {
  settings: ServerSettings;
  db: Database;
  keyring: Keyring;
  limiter: Limiter;
  sendMail: SendMail;
  /** Null if the settings have no Apple key. */
  appleApi: AppleApi | null;
  log: FastifyBaseLogger;
}
