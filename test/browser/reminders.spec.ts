import { expect, test } from './fixtures';

const nextReminder = page =>
  page.evaluate(
    () => JSON.parse(localStorage.getItem('dev:reminders') ?? '[]')[0],
  );

// 22:00 in Kuala Lumpur.
const tenAtNight = date => ({ at: `${date}T14:00:00.000Z` });

const remindAtTen = async (phone, page) => {
  await phone.open({}, '2027-01-07T20:00');
  await phone.openTab('settings');
  await phone.row('Reminder time').click();
  await page.locator('input[type=time]').fill('22:00');
  await phone.press('common.done');
  await expect
    .poll(() => nextReminder(page))
    .toMatchObject(tenAtNight('2027-01-07'));
};

test('check 9: a reminder set to 22:00 fires at 22:00', async ({
  phone,
  page,
}) => {
  await remindAtTen(phone, page);
  await expect(page.getByRole('status')).toBeHidden();
  await phone.setClock('2027-01-07T22:00');
  await expect(page.getByRole('status')).toContainText('Time for muhasabah');
});

test('check 9: once tonight is saved it is silent, and fires tomorrow', async ({
  phone,
  page,
}) => {
  await remindAtTen(phone, page);
  await phone.openTab('home');
  await phone.saveNight();
  await expect
    .poll(() => nextReminder(page))
    .toMatchObject(tenAtNight('2027-01-08'));

  await phone.setClock('2027-01-07T22:00');
  await page.waitForTimeout(1200);
  expect(await page.getByRole('status').count()).toBe(0);
  await phone.setClock('2027-01-08T22:00');
  await expect(page.getByRole('status')).toContainText('Time for muhasabah');
});

test('reminders follow the language and the switch', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.openTab('settings');
  await phone.row('Language').click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect
    .poll(() => nextReminder(page))
    .toMatchObject({ title: 'Nefis muhasebesi vakti' });
  await page.getByRole('switch', { name: 'Gece hatırlatması' }).click();
  await expect.poll(() => nextReminder(page)).toBeUndefined();
});

test('denied permission says so and leads to the system settings', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.choose('Notification permission', 'denied');
  await phone.relaunch();
  await phone.openTab('settings');
  const toggle = page.getByRole('switch', { name: 'Nightly reminder' });
  await expect(toggle).toContainText('Enable in system settings.');
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(toggle).toBeChecked();
});

test('Home shows a denied permission until the notice is closed', async ({
  phone,
}) => {
  await phone.install();
  await phone.choose('Notification permission', 'denied');
  await phone.relaunch();
  await expect(phone.row('Notifications are off')).toBeVisible();
  await phone.press('common.close');
  await expect(phone.row('Notifications are off')).toBeHidden();
});
