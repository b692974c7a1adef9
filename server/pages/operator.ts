import type { Operator } from '@muhasabah/core';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { ServerSettings } from '../settings';

/** Defaults to MAIL_FROM, which every user who gets a code already sees. */
export const getOperator = (settings: ServerSettings): Operator => {
  const [sender] = parseAddresses(settings.MAIL_FROM, { flatten: true });
  const contact =
    settings.OPERATOR_CONTACT || sender?.address || settings.MAIL_FROM;
  const domain = contact.slice(contact.lastIndexOf('@') + 1);
  return { name: settings.OPERATOR_NAME || sender?.name || domain, contact };
};
