import {
  createDiaryPhone,
  createEntries,
  toVerseFields,
} from '../../../test/support/diaryPhone';
import { ENTRY_PREFIX } from '../diary/entryRows';
import { getKeyDate } from '../diary/keys';
import { EMPTY_SEARCH, searchDiary } from './thunks';

const findDates = async (phone, query, filters = {}) =>
  (
    await phone.dispatch(searchDiary({ ...EMPTY_SEARCH, query, ...filters }))
  ).map(getKeyDate);

const [otherVersion] = createEntries([{ body: 'A walk by the river' }]);
const DEED = {
  id: otherVersion.id,
  category: 'sadaqah',
  practice: null,
  description: 'Fed the cats',
  points: 15,
};
const ENTRIES = [
  {
    localDate: '2026-05-20',
    body: 'Soup with Mum',
    favourite: true,
    deeds: [DEED],
    intention: 'Call Dad',
  },
  {
    localDate: '2025-09-05',
    body: 'Rain',
    otherVersions: [otherVersion],
    ...toVerseFields(2, 153),
  },
  { localDate: '2021-04-13', body: 'Soup alone', ...toVerseFields(36, 82) },
  { localDate: '2021-04-12', body: 'From another app', imported: true },
];

test.each([
  ['text', 'soup', ['2026-05-20', '2021-04-13']],
  ['deed', 'cats', ['2026-05-20']],
  ['intention', 'dad', ['2026-05-20']],
  ['other version', 'river', ['2025-09-05']],
  ['translation', 'steadfast', ['2025-09-05']],
  ['verse in modern spelling', 'الصابرين والصلاة', ['2025-09-05']],
  ['surah', 'yasin', ['2021-04-13']],
  ['surah', 'surah al-baqarah', ['2025-09-05']],
  ['surah', 'سورة البقرة', ['2025-09-05']],
  ['verse number', '2:153', ['2025-09-05']],
  ['year', '2021', ['2021-04-13', '2021-04-12']],
  ['Hijri year', '١٤٤٧', ['2026-05-20', '2025-09-05']],
  ['month', 'April 2021', ['2021-04-13', '2021-04-12']],
  ['Hijri month', 'ramadhan', ['2021-04-13']],
  ['Hijri month', 'shaban', ['2021-04-12']],
  ['Hijri month', 'dhul hijjah', ['2026-05-20']],
  ['Hijri month', 'ذي الحجة', ['2026-05-20']],
  ['Hijri month', 'Rabi al-Awwal', ['2025-09-05']],
  ['text and date together', 'soup 2026', ['2026-05-20']],
])('finds an entry by its %s: %s', async (_part, query, expected) => {
  const phone = await createDiaryPhone(ENTRIES).launch();
  expect(await findDates(phone, query)).toEqual(expected);
});

test.each([
  ['the placeholder reference of an entry without a verse', 'fatiha'],
  ['part of a verse number', '2:15'],
  ['part of a year', '202'],
  ['the word "surah" alone', 'surah'],
])('finds nothing by %s', async (_part, query) => {
  const phone = await createDiaryPhone(ENTRIES).launch();
  expect(await findDates(phone, query)).toEqual([]);
});

test.each([
  ['ms', 'Mei'],
  ['id', 'zulhijah'],
  ['ar', 'أيار'],
  ['tr', 'MAYIS'],
])('knows the names of months in %s', async (language, query) => {
  const phone = await createDiaryPhone(ENTRIES, { language }).launch();
  expect(await findDates(phone, query)).toEqual(['2026-05-20']);
});

test.each([{ starredOnly: true }, { category: 'sadaqah' }])(
  'filters by %j',
  async filters => {
    const phone = await createDiaryPhone(ENTRIES).launch();
    expect(await findDates(phone, 'soup', filters)).toEqual(['2026-05-20']);
  },
);

test('a later search reads no row', async () => {
  const phone = await createDiaryPhone(ENTRIES).launch();
  await findDates(phone, 'soup');
  phone.fails = kind => kind === 'read';
  expect(await findDates(phone, 'river')).toEqual(['2025-09-05']);
});

test.each(['{"version":2,"ent', '{"version":2,"entry":{}}'])(
  'the damaged row %s is reported and hides no other',
  async row => {
    const phone = await createDiaryPhone(ENTRIES).launch();
    const [key] = phone.state().diary.keys;
    phone.rows.set(ENTRY_PREFIX + key, row);
    expect(await findDates(phone, 'soup')).toEqual(['2021-04-13']);
    expect(phone.state().diary.damagedKeys).toEqual([key]);
  },
);
