import { closingSchema } from '@muhasabah/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { buildChat, createCall } from '../../../test/support/modelServer';
import { closeChat } from '../reflection';

const DEED = {
  status: 'done',
  category: 'salah',
  practice: null,
  description: 'Prayed',
  points: 10,
};

const getKeptDeeds = async (reply, ...overrides) => {
  const deeds = overrides.map(fields => ({ ...DEED, quote: reply, ...fields }));
  const call = createCall({ deeds, diary: 'A day.' });
  return (await closeChat(buildChat('en', reply, 'Any Quran?'), call)).deeds;
};

test.each([
  ['All, alhamdulillah', 'all alhamdulillah'],
  ['read Al-Kahf', 'alkahf'],
  ['İKİNDİYİ KILDIM', 'ikindiyi kildim'],
  ['وصلَّيتُ الفجرَ', 'صليت الفجر'],
  ['استغفرت ١٠٠ مره', 'استغفرت 100 مرة'],
  ['Yes!', 'yes'],
])('the reply "%s" holds the quote "%s"', async (reply, quote) => {
  expect(await getKeptDeeds(reply, { quote })).toMatchObject([{ quote }]);
});

test.each([
  ['I prayed Fajr', 'prayed Asr'],
  ['I prayed Fajr', 'Any Quran'],
  ['I prayed Fajr', '…'],
  ['Only yesterday', 'yes'],
])('the reply "%s" does not hold the quote "%s"', async (reply, quote) => {
  expect(await getKeptDeeds(reply, { quote })).toEqual([]);
});

test.each([
  'missed',
  'planned',
  'earlierDay',
  'otherPerson',
  'dictated',
  'unsure',
])('a deed with the status %s is dropped', async status => {
  expect(await getKeptDeeds('Fajr', { status })).toEqual([]);
});

test('a plain deed is done, and is looked up by its description', async () => {
  const plainDeeds = ['Fajr prayer', 'Prayed Asr'].map(description => ({
    description,
    quote: undefined,
    status: undefined,
  }));
  expect(
    await getKeptDeeds('Fine. I prayed Fajr.', ...plainDeeds),
  ).toMatchObject([{ description: 'Fajr prayer', quote: 'I prayed Fajr.' }]);
});

test('a daily prayer counts once, at 10 points', async () => {
  expect(
    await getKeptDeeds(
      'jumuah',
      { practice: 'dhuhr', description: "Jumu'ah", points: 40 },
      { practice: 'dhuhr', description: 'Dhuhr' },
    ),
  ).toMatchObject([{ description: "Jumu'ah", points: 10 }]);
});

test('a prayer that was missed and then made up counts', async () => {
  expect(
    await getKeptDeeds(
      'made up fajr',
      { practice: 'fajr', status: 'missed' },
      { practice: 'fajr' },
    ),
  ).toHaveLength(1);
});

test('a deed of another category does not take the practice of a prayer', async () => {
  expect(
    await getKeptDeeds('dhikr after fajr', {
      category: 'dhikr',
      practice: 'fajr',
      points: 5,
    }),
  ).toMatchObject([{ practice: null, points: 5 }]);
});

test('an exact duplicate counts once', async () => {
  expect(await getKeptDeeds('prayed', {}, {})).toHaveLength(1);
});

test.each([
  [25, 25],
  [900, 50],
  [0, 1],
])(
  "the model's %i points for another deed become %i",
  async (points, expected) => {
    expect(
      await getKeptDeeds('witr', { practice: 'witr', points }),
    ).toMatchObject([{ points: expected }]);
  },
);

test('any text from either side gives a valid closing', async () => {
  const text = fc
    .string({ unit: 'grapheme', maxLength: 150 })
    .map(noise => `${noise} prayed`);
  await fc.assert(
    fc.asyncProperty(text, text, async (reply, output) => {
      const closing = await closeChat(
        buildChat('en', reply),
        createCall({
          deeds: [{ ...DEED, quote: 'prayed', description: output }],
          diary: output,
        }),
      );
      expect(v.is(closingSchema, closing)).toBe(true);
    }),
    { seed: 6 },
  );
});
