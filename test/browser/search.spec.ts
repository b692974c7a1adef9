import { createEntries, toVerseFields } from '../support/diaryPhone';
import { expect, pastNights, test } from './fixtures';
import { describeLanguages, findControl } from './languages';

describeLanguages(({ words, openApp }) => {
  test('search finds and marks an old entry, and filters by category', async ({
    phone,
    page,
  }) => {
    const entries = pastNights(120, 'ms');
    entries[119] = { ...entries[119], body: words.body, deeds: [] };
    await openApp(phone, { entries });
    await phone.openTab('diary');
    await phone.field(phone.t('diary.searchHint')).fill(words.query);
    await expect(page.getByTestId('match')).toHaveText([words.match]);
    await findControl(phone, 'checkbox', 'entry.categories.salah').click();
    await expect(phone.text(phone.t('diary.noMatch'))).toBeVisible();
  });
});

test('results follow an edit', async ({ phone }) => {
  await phone.open({ entries: createEntries([{ body: 'Tea with grandpa' }]) });
  await phone.openTab('diary');
  await phone.field('Search your diary').fill('grandpa');
  await phone.row('Tea with').getByTestId('match').click();
  await phone.press('common.edit');
  await phone.field(phone.t('entry.body')).fill('Tea alone');
  await phone.press('common.save');
  await expect(phone.button('Edit')).toBeVisible();
  await phone.press('common.back');
  await expect(phone.text(phone.t('diary.noMatch'))).toBeVisible();
});

test('results open at their top', async ({ phone, page }) => {
  await phone.open({
    entries: createEntries(Array(60).fill({ body: 'Soup' })),
  });
  await phone.openTab('diary');
  await phone.row('28 December 2026').scrollIntoViewIfNeeded();
  await expect(phone.row('6 January 2027')).not.toBeInViewport();
  await phone.field('Search your diary').fill('soup');
  await expect(page.getByTestId('match').first()).toBeVisible();
  await expect(phone.row('6 January 2027')).toBeInViewport();
});

test('a result found by its verse shows the verse', async ({ phone }) => {
  await phone.open({
    entries: createEntries([{ body: 'Rain', ...toVerseFields(36, 82) }]),
  });
  await phone.openTab('diary');
  await phone.field('Search your diary').fill('yasin');
  await expect(phone.row('Rain').getByTestId('match')).toHaveText(/^Ya-?S/i);
});
