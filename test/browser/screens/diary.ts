import { getFormats } from '../../../src/i18n/formats';
import { expect, pastNights } from '../fixtures';
import { findControl } from '../languages';

export const visitDiaryScreens = async ({
  phone,
  page,
  profile,
  visit,
  pressRow,
  sentences,
}) => {
  const format = getFormats(profile.language);
  const entries = pastNights(400, profile.language);
  entries[1] = { ...entries[1], favourite: true, body: sentences[1] };
  entries[2] = { ...entries[2], otherVersions: [entries[9]] };
  await phone.open({ profile, entries });
  const searchField = phone.field(phone.t('diary.searchHint'));

  await visit('diary', () => phone.openTab('diary'));
  await visit(
    'entry',
    () => phone.row(format.fullDate('2027-01-05')).click(),
    'common.back',
  );
  await visit('filters', () => phone.press('diary.more'), 'common.close');
  await visit('search', async () => {
    await searchField.fill(`${sentences[1].split(' ').at(-1)} 94:5`);
    await expect(page.getByTestId('match').first()).toBeVisible();
  });
  await visit('no-results', () => searchField.fill('xyz'), 'diary.showAll');
  await visit('months', async () => {
    await phone.press('diary.goToMonth');
    await page.getByRole('radio', { name: format.digits(2026) }).click();
  });
  await visit('month', () =>
    phone.button(format.monthAndYear('2026-03-01')).click(),
  );
  await phone.press('common.menu');
  await visit('book', () => pressRow('book.title'));
  await findControl(phone, 'radio', 'book.dates').click();
  await phone.row(format.date('2027-01-01')).click();
  await visit('book-date', () =>
    phone.button(format.monthAndYear('2027-01-01')).click(),
  );
};
