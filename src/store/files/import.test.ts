import { getVerse, LIMITS } from '@muhasabah/core';
import {
  createDaylioCsv,
  createDayOneJson,
  createJourneyJson,
  createZip,
} from '../../../test/support/diaryFiles';
import { toPickedFile } from '../../../test/support/fileActions';
import {
  editEntry,
  launchSamplePhone,
  readBodies,
} from '../../../test/support/samplePhone';
import { getEntryKey } from '../diary/keys';
import { deleteEntry } from '../trash/thunks';

const EXPORTS = Object.entries({
  'Day One': createZip({
    'Journal.json': createDayOneJson([
      { text: 'Evening', creationDate: '2024-04-17T19:00:00Z' },
      { text: 'Dawn', creationDate: '2024-04-17T02:00:00Z' },
      { text: 'Noon' },
    ]),
  }),
  Journey: createZip({
    'a.json': createJourneyJson({
      id: 'a',
      text: 'Noon',
      date_journal: 1713330000000,
    }),
    'b.json': createJourneyJson({ id: 'b', text: 'Evening' }),
    'c.json': createJourneyJson({
      id: 'c',
      text: 'Dawn',
      date_journal: 1713300000000,
    }),
  }),
  Daylio: createDaylioCsv([
    { note: 'Noon', time: '12:05 PM' },
    { note: 'Evening', time: '7:00\u202Fpm' },
    { note: 'Dawn', time: '12:30 AM' },
  ]),
});

let phone;
beforeEach(async () => {
  phone = await launchSamplePhone(0);
});
afterEach(() => jest.restoreAllMocks());

describe.each(EXPORTS)('%s', (_, contents) => {
  test("a day's entries are all kept, in the order of their times", async () => {
    await phone.restore(contents);
    expect(await readBodies(await phone.launch())).toEqual([
      'Evening',
      'Noon',
      'Dawn',
    ]);
  });

  test('an entry has no deeds, points, verse, session or label', async () => {
    await phone.restore(contents);
    for (const entry of await phone.diary()) {
      expect(getVerse(entry)).toBeNull();
      expect(entry).toMatchObject({
        localDate: '2024-04-17',
        imported: true,
        sessionId: null,
        deeds: [],
        totalPoints: 0,
        deviceCopy: false,
      });
    }
  });

  test('a second import adds nothing, and undoes no edit or deletion', async () => {
    await phone.restore(contents);
    const [evening, noon] = await phone.diary();
    await editEntry(phone, evening, 'Edited');
    await phone.dispatch(deleteEntry(getEntryKey(noon)));
    expect((await phone.restore(contents)).omissions).toEqual({ present: 3 });
    expect(await readBodies(phone)).toEqual(['Edited', 'Dawn']);
  });
});

test("an imported entry's id never changes between releases", async () => {
  await phone.restore(
    createDayOneJson([{ creationDate: '1951-07-01T10:00:00Z' }]),
  );
  await phone.restore(createDaylioCsv([{ note: 'Noon' }]));
  expect(phone.state().diary.keys).toEqual([
    '2024-04-17:1d6d4501-16a0-81a7-8a87-830000000017',
    '1951-07-01:1b566196-a500-875c-8cd1-4c0000000001',
  ]);
});

test('the preview counts what comes and what is left behind, and writes nothing', async () => {
  const journal = createDayOneJson([
    { creationDate: '2020-03-01T10:00:00Z', photos: [{}, {}], videos: [{}] },
    { text: 'word '.repeat(1500) },
    { text: undefined, creationDate: '2010-01-01T10:00:00Z' },
    { creationDate: 'yesterday' },
    { creationDate: '2028-02-01T10:00:00Z' },
  ]);
  const plan = await phone.previewFile(toPickedFile(journal));
  expect(plan.entries.getItemCount()).toBe(3);
  expect(plan).toMatchObject({
    dates: { from: '2020-03-01', to: '2024-04-17' },
    splitCount: 1,
    omissions: { media: 3, textless: 1, unreadable: 1, future: 1 },
  });
  expect(phone.entriesOnDisk()).toEqual([]);
});

test('the parts of a long entry keep their order', async () => {
  const text = Array.from(
    { length: 12_000 },
    (_, index) => `word${index}`,
  ).join(' ');
  await phone.restore(createDayOneJson([{ text }]));
  expect((await readBodies(phone)).reverse().join(' ')).toBe(text);
});

test('Daylio rows that share a minute are all kept', async () => {
  await phone.restore(
    createDaylioCsv([{ note: 'Tea' }, { note: 'Tea' }, { note: 'Nap' }]),
  );
  expect((await readBodies(phone)).sort()).toEqual(['Nap', 'Tea', 'Tea']);
});

test('a later Daylio export adds only its new rows', async () => {
  await phone.restore(createDaylioCsv([{ note: 'Tea' }]));
  await phone.restore(
    createDaylioCsv([{ note: 'Nap' }, { note: 'Tea', time: '8:39:00 PM' }]),
  );
  expect((await readBodies(phone)).sort()).toEqual(['Nap', 'Tea']);
});

test('an entry is not added again when its zone, and so its date, differs', async () => {
  await phone.restore(createJourneyJson());
  const plan = await phone.restore(
    createJourneyJson({ timezone: 'Pacific/Kiritimati' }),
  );
  expect(plan.omissions).toEqual({ present: 1 });
});

test("entries past a day's limit are counted and left behind", async () => {
  const plan = await phone.restore(
    createDayOneJson(Array(LIMITS.nightEntries + 2).fill({})),
  );
  expect(plan.omissions).toEqual({ dayFull: 2 });
  expect(phone.state().diary.keys).toHaveLength(LIMITS.nightEntries);
});

test("a file that would pass an account's limit is refused", async () => {
  jest.replaceProperty(LIMITS, 'accountEntries', 2);
  await expect(
    phone.restore(createDayOneJson([{}, {}, {}])),
  ).rejects.toMatchObject({
    problem: 'tooManyEntries',
  });
});

test('after a full disk, importing again adds the rest', async () => {
  const journal = createDayOneJson(Array(120).fill({}));
  phone.fails = kind => kind === 'write' && phone.rows.size > 50;
  await expect(phone.restore(journal)).rejects.toThrow('The write failed');
  phone.fails = () => false;
  expect((await phone.restore(journal)).omissions).toEqual({ present: 50 });
  expect(await readBodies(phone)).toHaveLength(120);
});
