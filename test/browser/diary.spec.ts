import { readFile } from 'node:fs/promises';
import surah94 from '../../assets/quran/94.json';
import { createEntries, toVerseFields } from '../support/diaryPhone';
import { expect, pastNights, test } from './fixtures';
import { findControl } from './languages';

const openDiary = async (phone, entries) => {
  await phone.open({ entries });
  await phone.openTab('diary');
};

const readSharedText = async (phone, buttonKey) => {
  const download = phone.page.waitForEvent('download');
  await phone.press(buttonKey);
  return readFile(await (await download).path(), 'utf8');
};

test('the Diary scrolls to its first entry, past a run of deleted ones', async ({
  phone,
  page,
}) => {
  await openDiary(
    phone,
    pastNights(90).map((entry, index) => ({
      ...entry,
      deleted: index >= 12 && index < 72,
    })),
  );
  await phone.row('6 January 2027').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.row('Friday, 9 October 2026')).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
});

test('a row names its sacred night and marks a conflict', async ({ phone }) => {
  await openDiary(
    phone,
    createEntries([
      { localDate: '2027-01-05', body: 'Soup', otherVersions: pastNights(1) },
    ]),
  );
  await expect(phone.row('Soup')).toContainText(
    /Isra Mi'raj.*Has another version/,
  );
});

test('any month is three taps away', async ({ phone, page }) => {
  const dates = ['2027-01-06', '2021-05-01', '2021-04-30', '2017-02-03'];
  await openDiary(
    phone,
    createEntries(
      dates.map(localDate => ({ localDate, body: `On ${localDate}` })),
    ),
  );
  await phone.press('diary.goToMonth');
  await page.getByRole('radio', { name: '2021' }).click();
  await phone.button('April 2021').click();
  await expect(phone.text(/^On /)).toHaveText([
    'On 2021-04-30',
    'On 2017-02-03',
  ]);
  await phone.press('diary.latest');
  await expect(phone.text(/^On /)).toHaveCount(4);
});

test('a starred entry shows under the Starred filter', async ({ phone }) => {
  await openDiary(
    phone,
    createEntries([{ body: 'Day one' }, { body: 'Day two' }]),
  );
  await phone.row('Day two').click();
  await findControl(phone, 'checkbox', 'diary.star').click();
  await phone.press('common.back');
  await findControl(phone, 'checkbox', 'diary.starred').click();
  await expect(phone.text(/^Day /)).toHaveText(['Day two']);
});

test('the reader moves to the previous and the next entry', async ({
  phone,
}) => {
  await openDiary(
    phone,
    createEntries([
      { body: 'Day three' },
      { deleted: true },
      { body: 'Day one' },
    ]),
  );
  await phone.row('Day three').click();
  await phone.row('Previous entry').click();
  await expect(phone.text(/^Day /)).toHaveText(['Day one']);
  await phone.row('Next entry').click();
  await expect(phone.text(/^Day /)).toHaveText(['Day three']);
  await expect(phone.row('Next entry')).toBeDisabled();
});

test('a verse is shared with its credits and none of the diary', async ({
  phone,
}) => {
  await openDiary(
    phone,
    createEntries([{ body: 'Private', ...toVerseFields(94, 5) }]),
  );
  await phone.row('Private').click();
  expect((await readSharedText(phone, 'diary.shareVerse')).split('\n')).toEqual(
    [
      surah94.verses.ar[4],
      surah94.verses.en[4],
      'Ash-Sharh · 94:5',
      'Translation: Talal Itani, ClearQuran',
    ],
  );
});

test("a year's book opens offline with its fonts, and keeps markup as text", async ({
  phone,
  page,
}) => {
  const body = '<img src="photo.png"> & <b>tea</b>';
  await openDiary(
    phone,
    createEntries([
      { body: 'This year' },
      { localDate: '2026-03-01', body, ...toVerseFields(94, 5) },
    ]),
  );
  await phone.press('common.menu');
  await phone.press('book.title');
  await page.getByRole('radio', { name: '2026' }).click();
  const html = await readSharedText(phone, 'book.make');

  await page.context().setOffline(true);
  const book = await page.context().newPage();
  await book.setContent(html);
  await expect(book.locator('.body')).toHaveText([body]);
  await expect
    .poll(() =>
      book.evaluate(() => [...document.fonts].map(font => font.status)),
    )
    .toEqual(['loaded', 'loaded', 'loaded']);
});
