import { randomUUID } from 'node:crypto';
import { expect } from './fixtures';

export const createAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

export const requestCode = async (phone, email) => {
  await phone.openTab('settings');
  await phone.row(phone.t('account.signIn')).click();
  await phone.field(phone.t('account.email')).fill(email);
  await phone.press('account.sendCode');
};

export const enterCode = async (phone, code) => {
  await phone.field(phone.t('account.code')).fill(code);
  await phone.press('account.signIn');
};

export const signIn = async (phone, { server }, email, status = 'upToDate') => {
  await requestCode(phone, email);
  await expect(phone.field(phone.t('account.code'))).toBeVisible();
  await enterCode(phone, server.codeFor(email));
  await expect(
    phone.row(
      `${phone.t('account.sync')} ${phone.t(`account.status.${status}`)}`,
    ),
  ).toBeVisible();
};
