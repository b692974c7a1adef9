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
    await phone.press('diary.search');
    await phone.field(phone.t('diary.searchHint')).fill(words.query);
    await expect(page.getByTestId('match')).toHaveText([words.match]);
    await findControl(phone, 'checkbox', 'entry.categories.salah').click();
    await expect(phone.text(phone.t('diary.noMatch'))).toBeVisible();
  });
});
