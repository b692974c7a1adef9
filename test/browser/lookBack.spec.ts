import { expect, pastNights, test } from './fixtures';
import { describeLanguages, findControl } from './languages';

describeLanguages(({ language, words, format, openApp }) => {
  test("looking back shows last Hijri year's entry, totals, and a heat map that opens a night", async ({
    phone,
    page,
  }) => {
    const entries = pastNights(380, language);
    entries[4].body = words.body;
    await openApp(phone, { entries });
    await phone.openTab('diary');
    await phone.press('lookBack.title');
    await expect(
      findControl(phone, 'button', 'lookBack.lastYear'),
    ).toHaveAccessibleName(new RegExp(format.date('2026-01-18')));

    await findControl(phone, 'radio', 'lookBack.periods.year').click();
    await phone.press('lookBack.earlier');
    const total = entries
      .filter(entry => entry.localDate.startsWith('2026'))
      .reduce((sum, entry) => sum + entry.totalPoints, 0);
    await expect(page.getByRole('group')).toContainText([
      format.number(365),
      format.number(total),
    ]);

    await phone.press('lookBack.later');
    await phone
      .row(new RegExp(`^${format.monthAndYear('2027-01-01')}`))
      .click();
    await phone.row(new RegExp(`^${format.date('2027-01-02')}`)).click();
    await expect(phone.text(words.body)).toBeVisible();
  });
});

const openLookBack = async (phone, entries) => {
  await phone.open({ entries });
  await phone.openTab('diary');
  await phone.press('lookBack.title');
};

test('one pager moves the grid and the figures to a Hijri month', async ({
  phone,
  page,
}) => {
  await openLookBack(phone, pastNights(40));
  await findControl(phone, 'radio', 'lookBack.periods.hijriMonth').click();
  await phone.press('lookBack.earlier');
  await expect(page.getByRole('group').first()).toHaveText('13Nights');
  await expect(phone.row(/Jumada al-Akhirah 1448, (\d|Written)/)).toHaveCount(
    13,
  );
});

test('an empty past night in the grid opens the editor', async ({
  phone,
  page,
}) => {
  await openLookBack(phone, pastNights(1));
  await phone.button('2 January 2027, No entry').click();
  await page.getByRole('textbox').first().fill('Written five days later.');
  await phone.press('common.save');
  await expect(page.getByRole('group').first()).toHaveText('2Nights');
});
