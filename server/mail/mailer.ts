import { createTransport } from 'nodemailer';
import { HttpError } from '../http/errors';
import type { ServerSettings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

// nodemailer's own timeouts are minutes, far longer than a user waits.
const TIMEOUT_MS = 10_000;
const TIMEOUTS = [
  'dnsTimeout',
  'connectionTimeout',
  'greetingTimeout',
  'socketTimeout',
];

export const connectMailer = ({
  SMTP_URL,
  MAIL_FROM,
}: ServerSettings): SendMail => {
  const url = new URL(SMTP_URL);
  for (const option of TIMEOUTS.filter(name => !url.searchParams.has(name))) {
    url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return async mail => {
    await transport
      .sendMail({ ...mail, from: MAIL_FROM })
      .catch((cause: unknown) => {
        throw new HttpError('mail_unavailable', { cause });
      });
  };
};
