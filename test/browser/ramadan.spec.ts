import { createSampleRamadan } from '../../dev/samples/ramadan';
import { expect, test } from './fixtures';

const openRamadanAtEid = async (phone, profile = {}) => {
  await phone.open(
    { profile, entries: createSampleRamadan('en') },
    '2027-03-10T13:00',
  );
  await phone.row('Your Ramadan').click();
  await expect(phone.row('Night 27 · Laylatul Qadr')).toBeVisible();
};

test('on the first of the last ten nights, Home names it and skips the historical date', async ({
  phone,
}) => {
  await phone.open({}, '2027-02-27T21:00');
  await expect(phone.text('The last ten nights')).toBeVisible();
  await expect(phone.row('Laylatul Qadr')).toContainText('In 6 days');
  await expect(phone.text('Opening of Makkah')).toBeHidden();
});

test('at Eid, Home leads to the nights, fasts and tarawih of Ramadan', async ({
  phone,
  page,
}) => {
  await openRamadanAtEid(phone);
  await expect(phone.text('Eid Mubarak, Friend')).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([
    '27Nights written',
    '21Fasts',
    '20Nights of tarawih',
  ]);
  await expect(phone.text(/points/i)).toBeHidden();
});

test('quiet mode hides the figures of Ramadan', async ({ phone, page }) => {
  await openRamadanAtEid(phone, { quietMode: true });
  await expect(page.getByRole('group')).toHaveCount(0);
});

test('days not fasted are counted, and count down', async ({ phone, page }) => {
  await openRamadanAtEid(phone);
  await phone.row('Fasts to make up').click();
  await page.getByRole('checkbox', { name: /^14 Ramadan/ }).click();
  await page.getByRole('checkbox', { name: /^15 Ramadan/ }).click();
  await phone.press('common.close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.press('ramadan.makeUp.oneDone');
  await expect(phone.row('1 fast to make up')).toBeVisible();
});
