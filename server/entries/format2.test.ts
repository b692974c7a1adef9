import { randomUUID } from 'node:crypto';
import { LIMITS } from '@muhasabah/core';
import { sampleEntries } from '../../dev/samples/diary';
import { startTestServer } from '../../test/support/server';

const [SAMPLE] = sampleEntries({ count: 1, lastNight: '2027-01-06' });
const getTime = hour => `2027-01-06T${hour}:00:00.000Z`;
const ORIGINAL = {
  ...SAMPLE,
  favourite: undefined,
  body: 'Original',
  updatedAt: getTime(10),
};
const EDIT = {
  ...ORIGINAL,
  body: 'Edited',
  updatedAt: getTime(11),
  baseUpdatedAt: getTime(10),
};

let server, first, second;
const createClient = async person => {
  const { token, userId } = await server.signIn(person);
  return {
    userId,
    putEntry: entry => server.call('PUT', `/entries/${entry.id}`, entry, token),
    mergeEntries: entries =>
      server.call('POST', '/entries/merge', { entries }, token),
    getPage: async (since = '') =>
      (await server.call('GET', `/entries?since=${since}`, undefined, token))
        .body,
  };
};

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const person = randomUUID();
  [first, second] = [await createClient(person), await createClient(person)];
});
afterAll(() => server.stop());

test('an optional field that a write omits keeps its stored value', async () => {
  const [deed] = SAMPLE.deeds;
  const optionalFields = {
    intention: 'Call home',
    favourite: true,
    deeds: [{ ...deed, practice: 'fajr' }],
  };
  await first.putEntry({ ...ORIGINAL, ...optionalFields });
  const { body } = await second.putEntry({
    ...EDIT,
    intention: undefined,
    deeds: [{ ...deed, practice: undefined }],
  });
  expect(body.entry).toMatchObject({ body: 'Edited', ...optionalFields });
});

test.each([
  ['before', 10],
  ['before', 12],
  ['after', 10],
  ['after', 12],
])(
  'a star that arrives %s an edit, with the time %i:00, leaves that edit current',
  async (order, hour) => {
    await first.putEntry(ORIGINAL);
    const putStar = () =>
      second.putEntry({
        ...ORIGINAL,
        favourite: true,
        updatedAt: getTime(hour),
        baseUpdatedAt: getTime(10),
      });
    const putEdit = () => first.putEntry(EDIT);
    for (const put of order === 'before'
      ? [putStar, putEdit]
      : [putEdit, putStar]) {
      await put();
    }
    expect((await first.getPage()).entries).toMatchObject([
      { body: 'Edited', favourite: true, otherVersions: [] },
    ]);
  },
);

test('an entry that a client pulls, edits and sends back whole is an edit', async () => {
  const { entry } = (await first.putEntry(ORIGINAL)).body;
  const { body } = await second.putEntry({
    ...entry,
    body: 'Edited',
    updatedAt: getTime(11),
    baseUpdatedAt: entry.updatedAt,
  });
  expect(body.entry).toMatchObject({ body: 'Edited', otherVersions: [] });
});

test('a deletion made from a version that another client has changed is ignored', async () => {
  await first.putEntry(ORIGINAL);
  await second.putEntry(EDIT);
  const { body } = await first.putEntry({
    ...EDIT,
    deleted: true,
    updatedAt: getTime(12),
  });
  expect(body.entry).toMatchObject({ body: 'Edited', deleted: false });
});

test('a merge keeps the other versions of its entries', async () => {
  const otherVersions = [
    {
      ...ORIGINAL,
      id: randomUUID(),
      body: 'Lost a conflict',
      updatedAt: getTime('09'),
    },
  ];
  await first.mergeEntries([{ ...ORIGINAL, otherVersions }]);
  expect((await second.getPage()).entries).toMatchObject([
    { body: 'Original', otherVersions: [{ body: 'Lost a conflict' }] },
  ]);
});

test('imported entries neither get nor cause the device label', async () => {
  const entries = [true, true, false].map(imported => ({
    ...ORIGINAL,
    id: randomUUID(),
    imported,
  }));
  const { body } = await first.mergeEntries(entries);
  expect(body.entries.map(entry => entry.deviceCopy)).toEqual([
    false,
    false,
    false,
  ]);
});

test('a page of the largest entries stays within 4 MB, and paging misses none', async () => {
  const createText = (length, suffix = '') => suffix.padStart(length, '\u0001');
  const createVersion = index => ({
    ...ORIGINAL,
    id: randomUUID(),
    body: createText(LIMITS.bodyLength, String(index)),
    verseArabic: createText(LIMITS.verseTextLength),
    verseTranslation: createText(LIMITS.verseTextLength),
    deeds: Array(LIMITS.deeds).fill({
      ...SAMPLE.deeds[0],
      description: createText(LIMITS.deedLength),
    }),
  });
  const [, ...otherVersions] = Array.from(
    { length: LIMITS.otherVersions + 1 },
    (_, index) => createVersion(index),
  );
  for (let index = 0; index < 3; index++) {
    await first.putEntry({ ...createVersion(0), otherVersions });
  }
  const pages = [await first.getPage()];
  while (pages.at(-1).more) {
    pages.push(await first.getPage(pages.at(-1).cursor));
  }
  expect(pages.flatMap(page => page.entries)).toHaveLength(3);
  expect(
    Math.max(...pages.map(page => Buffer.byteLength(JSON.stringify(page)))),
  ).toBeLessThanOrEqual(4_000_000);
});

test('a date over a year ahead is refused', async () => {
  expect(
    await first.putEntry({
      ...ORIGINAL,
      localDate: `${new Date().getFullYear() + 3}-01-01`,
    }),
  ).toEqual({
    status: 400,
    body: { error: 'invalid_request', reason: 'future_date' },
  });
});

test('a night refuses entries past its limit', async () => {
  for (let count = 0; count < LIMITS.nightEntries; count += 100) {
    await first.mergeEntries(
      Array.from({ length: 100 }, () => ({ ...ORIGINAL, id: randomUUID() })),
    );
  }
  expect(await first.putEntry(ORIGINAL)).toEqual({
    status: 413,
    body: { error: 'too_large', reason: 'night_full' },
  });
});

describe.each([
  ['entry_count', LIMITS.accountEntries],
  ['entry_bytes', LIMITS.accountBytes],
])('an account whose %s is at its limit', (column, limit) => {
  beforeEach(async () => {
    await first.putEntry(ORIGINAL);
    await server.query(`update users set ${column} = $1 where id = $2`, [
      limit,
      first.userId,
    ]);
  });

  test('refuses a new entry', async () => {
    expect(
      (await first.putEntry({ ...ORIGINAL, id: randomUUID() })).body,
    ).toEqual({ error: 'too_large', reason: 'account_full' });
  });

  test('accepts a deletion', async () => {
    expect(
      (await first.putEntry({ ...EDIT, deleted: true })).body.entry.deleted,
    ).toBe(true);
  });
});

describe.each([
  ['altered', 'set_byte(history, 20, get_byte(history, 20) # 1)'],
  [
    'copied from another entry',
    '(select history from entries where user_id = $1 and id <> $2)',
  ],
  [
    'copied from another user',
    '(select history from entries where user_id <> $1 and id = $2 limit 1)',
  ],
])('a row whose ciphertext is %s', (_, expression) => {
  beforeEach(async () => {
    await (await createClient(randomUUID())).putEntry(ORIGINAL);
    await first.mergeEntries([
      ORIGINAL,
      { ...ORIGINAL, id: randomUUID(), body: 'Intact' },
    ]);
    await server.query(
      `update entries set history = ${expression} where user_id = $1 and id = $2`,
      [first.userId, ORIGINAL.id],
    );
  });

  test('is reported instead of served, and hides no other', async () => {
    expect(await first.getPage()).toMatchObject({
      entries: [{ body: 'Intact' }],
      damagedEntries: [{ id: ORIGINAL.id }],
    });
  });

  test('is repaired by a write', async () => {
    await first.putEntry(ORIGINAL);
    expect((await first.getPage()).entries).toMatchObject([
      { body: 'Intact' },
      { body: 'Original' },
    ]);
  });
});
