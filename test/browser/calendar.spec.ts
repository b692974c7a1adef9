import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';

const openCalendar = async (phone, profile, now) => {
  await phone.open({ profile }, now);
  await phone.openTab('calendar');
  return phone.page
    .getByRole('list', { name: phone.t('calendar.upcoming') })
    .getByRole('button');
};

test('check 11: the Calendar lists at least 20 dates by days left, each with both dates', async ({
  phone,
  page,
}) => {
  const dates = await openCalendar(phone, { countryCode: 'MY' });
  await expect(
    phone.text(/JAKIM\)\s+Moon sighting .* ±1 day/),
  ).toBeInViewport();

  const texts = await dates.allInnerTexts();
  expect(texts.length).toBeGreaterThanOrEqual(20);
  const daysLeft = texts.map(text => Number(text.match(/(\d+)\s+days/)[1]));
  expect(daysLeft).toEqual([...daysLeft].sort((a, b) => a - b));
  for (const text of texts) {
    expect(text).toMatch(/\d+ (Muharram|Ra|Sha|Dhul).* · .*\d+\s[A-Z][a-z]{2}/);
  }

  await dates.filter({ hasText: '1 Shawwal · 10 Mar' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'The festival that ends Ramadan',
  );
});

test('Laylatul Qadr reads "Tonight" from its evening into the small hours', async ({
  phone,
}) => {
  for (const [now, countdown] of [
    ['2027-03-05T02:00', 'After sunset'],
    ['2027-03-05T21:30', 'Tonight'],
    ['2027-03-06T02:00', 'Tonight'],
  ]) {
    const dates = await openCalendar(phone, { countryCode: 'SA' }, now);
    await expect(dates.first()).toContainText(`${countdown}Laylatul Qadr`);
  }
});

test('the switch shows hidden dates, and a correction moves them', async ({
  phone,
  page,
}) => {
  const dates = await openCalendar(phone, { countryCode: 'SA' });
  await expect(dates.nth(1)).toContainText('Ramadan begins');

  await phone.press('calendar.settings');
  await page.getByRole('switch', { name: 'Show all dates' }).click();
  await page.getByRole('radio', { name: '28 Rajab 1448' }).click();
  await phone.press('common.close');

  await expect(dates.first()).toContainText('In 3 days');
  await expect(dates.nth(1)).toContainText("15 Sha'ban · Evening of 23 Jan");
  await expect(phone.text('Umm al-Qura calendar, 1 day behind')).toBeVisible();
});

test.describe('on a small phone west of Greenwich', () => {
  test.use({
    viewport: { width: 320, height: 640 },
    timezoneId: 'America/Los_Angeles',
  });

  test('the Arabic month view is mirrored, and a marked day opens all its dates', async ({
    phone,
    page,
  }) => {
    await openCalendar(phone, { countryCode: 'SA', language: 'ar' });
    await phone.press('calendar.monthView');
    await phone.press('calendar.nextMonth');

    const saturday = phone.row('السبت، ٢٧ فبراير, ٢٠ رمضان');
    const box = await saturday.boundingBox();
    const sunday = await page.getByLabel('الأحد، ٢١ فبراير').boundingBox();
    expect(box.width).toBeGreaterThanOrEqual(44);
    expect(box.y).toBe(sunday.y);
    expect(box.x).toBeLessThan(sunday.x);

    await saturday.click();
    const sheet = page.getByRole('dialog');
    await expect(sheet.getByRole('heading')).toHaveText([
      'العشر الأواخر',
      'ذكرى فتح مكة',
    ]);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      ),
    ).toEqual([]);
  });
});

test('a date in another year shows its year', async ({ phone }) => {
  const dates = await openCalendar(
    phone,
    { countryCode: 'MY' },
    '2027-04-20T21:00',
  );
  await expect(dates.filter({ hasText: 'Ramadan begins' })).toContainText(
    /Jan 2028/,
  );
  await expect(dates.filter({ hasText: 'Ashura' })).not.toContainText('2027');
});

test('a correction shows the date by day and from sunset', async ({
  phone,
  page,
}) => {
  await openCalendar(phone, { countryCode: 'MY' }, '2027-03-08T21:00');
  await phone.press('calendar.settings');
  await expect(page.getByRole('radio', { name: '1 day ahead' })).toContainText(
    /29 Ramadan 1448.*From sunset: 1 Shawwal/,
  );
});

test('the month view and an open sheet follow midnight', async ({
  phone,
  page,
}) => {
  await openCalendar(phone, { countryCode: 'MY' }, '2027-02-28T23:50');
  await phone.press('calendar.monthView');
  await page.getByRole('listitem').getByText('Opening of Makkah').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Yesterday');

  await phone.setClock('2027-03-01T00:01');
  await phone.moveTo('background');
  await phone.moveTo('foreground');
  await expect(sheet).toContainText('2 days ago');
  await phone.press('common.close');
  await expect(page.getByRole('heading', { name: 'March 2027' })).toBeVisible();
});

test('an empty past night in the month view opens the editor', async ({
  phone,
  page,
}) => {
  await openCalendar(phone, { countryCode: 'MY' });
  await phone.press('calendar.monthView');
  await phone.row(/^Saturday 2 January.*No entry/).click();
  await page.getByRole('textbox').first().fill('Written five days later.');
  await phone.press('common.save');
  await expect(phone.row(/^Saturday 2 January.*Written/)).toBeVisible();
});
