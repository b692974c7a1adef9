import { expect, pastNights } from '../fixtures';
import { createAddress, enterCode, signIn } from '../signIn';

export const visitRecoveryScreens = async ({
  phone,
  page,
  profile,
  backend,
  visit,
  pressRow,
}) => {
  const email = createAddress();
  const entries = pastNights(3, profile.language);
  await phone.open({ profile, entries });
  await phone.openTab('diary');
  await phone.text(entries[0].body.slice(0, 20)).first().click();
  await phone.press('common.menu');
  await visit(
    'delete-entry',
    () => phone.press('common.delete'),
    'common.delete',
  );
  await visit('undo', () =>
    expect(phone.button(phone.t('common.undo'))).toBeVisible(),
  );
  await phone.press('common.menu');
  await visit(
    'recently-deleted',
    () => phone.press('trash.title'),
    'common.back',
  );

  await visit('encryption-offer', () => signIn(phone, backend, email));
  await visit('encryption-setup', () => phone.press('encryption.setUp'));
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await visit('encryption-confirm', () => phone.press('encryption.turnOn'));
  await phone.field(phone.t('encryption.confirmLabel')).fill(recoveryCode);
  await phone.press('encryption.confirm');
  await visit(
    'encryption-on',
    () => expect(phone.text(phone.t('encryption.done'))).toBeVisible(),
    'common.back',
  );

  await visit('sign-out', () => pressRow('account.signOut'), 'account.signOut');
  await signIn(phone, backend, email, 'locked');
  await visit('locked-diary', () => phone.openTab('diary'));
  await visit('unlock', () => phone.press('encryption.enterCode'));
  await visit(
    'start-over',
    () => phone.press('encryption.lost'),
    'common.cancel',
  );

  await backend.server.query('delete from users where email = $1', [email]);
  await phone.relaunch();
  await visit('sign-in-ended', () =>
    phone.button(phone.t('account.ended.erase')).scrollIntoViewIfNeeded(),
  );
  const otherEmail = createAddress();
  await phone.press('account.ended.signIn');
  await phone.field(phone.t('account.email')).fill(otherEmail);
  await phone.press('account.sendCode');
  await visit('code', () =>
    expect(phone.field(phone.t('account.code'))).toBeVisible(),
  );
  await visit('other-account', () =>
    enterCode(phone, backend.server.codeFor(otherEmail)),
  );
};
