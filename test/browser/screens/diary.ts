import { expect } from '../fixtures';

export const visitDiaryScreens = async ({
  phone,
  page,
  visit,
  openHome,
  sentences,
}) => {
  await openHome();
  await visit('diary', () => phone.openTab('diary'));
  await visit(
    'entry',
    () =>
      phone
        .text(/\.\s.+\.$/)
        .first()
        .click(),
    'common.back',
  );
  await phone.press('diary.search');
  await visit('search', async () => {
    await page.keyboard.insertText(sentences[1].split(' ').at(-1));
    await expect(page.getByTestId('match').first()).toBeVisible();
  });
};
