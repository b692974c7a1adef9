import { expect, pastNights, test } from './fixtures';

const BODY = 'Deleted by mistake.';

test.beforeEach(async ({ phone }) => {
  await phone.open({ entries: [{ ...pastNights(1)[0], body: BODY }] });
  await phone.openTab('diary');
  await phone.text(BODY).click();
  await phone.press('common.menu');
  await phone.press('common.delete');
  await expect(phone.text('Delete this entry?')).toBeVisible();
  await phone.press('common.delete');
  await expect(phone.text('No entries yet')).toBeVisible();
});

test('Undo brings a deleted entry back', async ({ phone }) => {
  await phone.press('common.undo');
  await expect(phone.text(BODY)).toBeVisible();
});

test('Recently deleted restores an entry after a restart', async ({
  phone,
}) => {
  await phone.relaunch();
  await phone.openTab('diary');
  await phone.press('common.menu');
  await phone.press('trash.title');
  await phone.press('trash.restore');
  await expect(phone.text('Nothing here')).toBeVisible();
  await phone.press('common.back');
  await expect(phone.text(BODY)).toBeVisible();
});
