import type { Database } from './db/database';
import type { Limiter } from './limits/limiter';
import type { SendMail } from './mail/mailer';
import type { ServerSettings } from './settings';

/** What routes share. */
export interface Context {
  settings: ServerSettings;
  db: Database;
  limiter: Limiter;
  sendMail: SendMail;
}
