import { LANGUAGES } from '@muhasabah/core';
import fc from 'fast-check';
import { sampleEntries } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { createPhone } from '../../../test/support/phone';
import { getEntryKey } from '../diary/keys';
import { omitPhoneFields } from '../diary/storedEntry';
import { toDraft } from '../drafts/rules';
import { draftOpened } from '../drafts/slice';
import { deleteEntry } from '../trash/thunks';
import { exportDiary } from './export';

const phoneWith = (count, seed = 1, profile = {}) =>
  createPhone(
    '',
    storedRows({
      profile,
      entries: sampleEntries({
        count,
        seed,
        lastNight: '2027-01-06',
        languages: LANGUAGES,
      }),
    }),
  ).launch();

const edit = (phone, entry, body, intention = '') => {
  phone.dispatch(draftOpened({ ...toDraft(entry), intention }));
  return phone.saveAs(entry.id, body);
};

const contentsOf = async phone => ({
  entries: (await phone.diary()).map(omitPhoneFields),
  streak: phone.state().streak,
});

const SAVED_AGAIN = [
  text => text,
  text => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  text => JSON.stringify(JSON.parse(text), null, '\t'),
];

test('a backup restores the whole diary and its streak, and adds nothing the second time', async () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 60 });
  const changes = fc.array(fc.option(fc.tuple(anyText, anyText)), {
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(120),
      fc.nat(1000),
      changes,
      fc.constantFrom(...SAVED_AGAIN),
      async (count, seed, edits, saveAgain) => {
        const old = await phoneWith(count, seed);
        for (const [index, entry] of (await old.diary())
          .slice(0, edits.length)
          .entries()) {
          await (edits[index]
            ? edit(old, entry, ...edits[index])
            : old.dispatch(deleteEntry(getEntryKey(entry))));
        }
        const backup = saveAgain(await old.export('backup'));

        const fresh = await phoneWith(0);
        await fresh.restore(backup);
        expect(await contentsOf(await fresh.launch())).toEqual(
          await contentsOf(old),
        );
        expect((await fresh.restore(backup)).entries).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a restore keeps newer edits, replaces older ones and deletes nothing', async () => {
  const [source, target] = [await phoneWith(4), await phoneWith(3)];
  const [first, second, third, fourth] = await source.diary();
  await edit(source, first, 'Newer in the backup');
  await edit(target, second, 'Newer on the phone');
  await source.dispatch(deleteEntry(getEntryKey(third)));

  expect((await target.restore(await source.export('backup'))).counts).toEqual({
    added: 1,
    updated: 1,
    kept: 1,
  });
  expect((await target.diary()).map(({ body }) => body)).toEqual([
    'Newer in the backup',
    'Newer on the phone',
    third.body,
    fourth.body,
  ]);
});

test.each([
  ['cut off', text => text.slice(0, -200), 'damaged'],
  [
    'wrong in its last entry',
    text => text.replace('"2027-01-06"', '"2027-02-31"'),
    'damaged',
  ],
  ['from another app', () => '{"entries": []}', 'foreign'],
  ['empty', () => '', 'foreign'],
  [
    'of a newer version',
    text => text.replace('"version":2', '"version":3'),
    'newer',
  ],
  ['over 100 MB', text => text, 'tooLarge'],
])(
  'a file that is %s changes nothing and names the cause',
  async (_, damage, problem) => {
    const text = damage(await (await phoneWith(60)).export('backup'));
    const phone = await phoneWith(0);
    await expect(
      phone.restore(text, problem === 'tooLarge' ? 100_000_001 : text.length),
    ).rejects.toMatchObject({ problem });
    expect(phone.entriesOnDisk()).toEqual([]);
  },
);

test('the text export holds all of ten years, with both dates, deeds and the verse', async () => {
  const phone = await phoneWith(3650);
  const [newest] = await phone.diary();
  const sections = (await phone.export('text')).split(/^─+$/m).slice(1);
  expect(sections).toHaveLength(3650);
  for (const part of [
    '6 January 2027',
    '27 Rajab 1448',
    newest.body,
    `• ${newest.deeds[0].description} (`,
    newest.verseArabic,
    'Talal Itani',
  ]) {
    expect(sections.at(-1)).toContain(part);
  }
});

test('quiet mode leaves points out of the text export', async () => {
  expect(
    await (await phoneWith(5, 1, { quietMode: true })).export('text'),
  ).not.toContain('points');
});

test('an export says how many entries it could not read', async () => {
  const phone = await phoneWith(3);
  phone.rows.set(`entry:${phone.state().diary.keys[1]}`, '{');
  expect(await phone.dispatch(exportDiary('backup', () => {}))).toBe(1);
});
