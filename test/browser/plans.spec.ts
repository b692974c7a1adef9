import { expect, test } from './fixtures';

const USED_UP = { usage: { '2027-01': 5 } };

test('check 3: a sixth session opens the Paywall', async ({ phone, page }) => {
  await phone.open(USED_UP);
  await phone.press('home.start');
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly\$2.99/,
    /Annual\$24.99/,
    /Lifetime\$69.99/,
  ]);
  await phone.button('Restore purchases').click();
  await expect(phone.text('No active purchase was found.')).toBeVisible();

  await phone.setClock('2027-02-01T00:00:01');
  await phone.relaunch();
  await expect(phone.text('5 sessions left')).toBeVisible();
});

test('only a completed purchase lifts the limit, and an expired plan falls back to free', async ({
  phone,
  page,
}) => {
  await phone.open(USED_UP);
  await phone.press('home.start');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await phone.choose('A purchase', 'fails');
  await phone.press('plans.buy');
  await expect(page.getByRole('alert')).toContainText('nothing has changed');
  await phone.choose('A purchase', 'is cancelled');
  await phone.press('plans.buy');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(phone.text('Your free sessions renew')).toBeVisible();

  await phone.choose('A purchase', 'succeeds');
  await phone.press('plans.buy');
  await phone.saveNight();
  await expect(phone.text('sessions left')).toBeHidden();

  await phone.setClock('2027-02-08T21:00');
  await phone.relaunch();
  await expect(phone.text('5 sessions left')).toBeVisible();
});

test('with no billing, the Paywall offers only the renewal date and writing by hand', async ({
  phone,
}) => {
  await phone.open(USED_UP);
  await phone.choose('Store billing', 'absent, as in a release');
  await phone.relaunch();
  await phone.press('home.start');
  await expect(
    phone.text('Your free sessions renew on 1 February 2027.'),
  ).toBeVisible();
  await expect(phone.text(/plan|unlimited|continue/i)).toHaveCount(0);

  await phone.press('home.writeTonight');
  await phone.field('Your entry').fill('A quiet day.');
  await phone.press('common.save');
  await expect(phone.button("View tonight's entry")).toBeVisible();
});

test("Plans ticks a subscriber's own plan", async ({ phone, page }) => {
  const monthly = page.getByRole('radio', { name: 'Monthly' });
  await phone.open(USED_UP);
  await phone.press('home.start');
  await monthly.click();
  await phone.press('plans.buy');
  await phone.openTab('settings');
  await phone.row('Subscription').click();
  await expect(monthly).toBeChecked();
});
