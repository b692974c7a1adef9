import { randomUUID } from 'node:crypto';
import { sampleEntries } from '../../dev/samples/diary';
import { startTestServer } from '../../test/support/server';

const [SAMPLE] = sampleEntries({ count: 1, lastNight: '2027-01-06' });
const at = hour => `2027-01-06T${hour}:00:00.000Z`;
const version = (body, hour, more = {}) => ({
  ...SAMPLE,
  body,
  updatedAt: at(hour),
  ...more,
});
const textsOf = entry =>
  [entry, ...entry.otherVersions].map(({ body }) => body);

let server, first, second;
const clientOf = async person => {
  const { token } = await server.signIn(person);
  const call = (method, path, body) => server.call(method, path, body, token);
  return {
    call,
    put: async entry =>
      (await call('PUT', `/entries/${entry.id}`, entry)).body.entry,
    merge: async entries =>
      (await call('POST', '/entries/merge', { entries })).body,
    pull: async (since = '') =>
      (await call('GET', `/entries?since=${since}`)).body,
  };
};

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const person = randomUUID();
  [first, second] = await Promise.all([clientOf(person), clientOf(person)]);
  await first.put(version('Original', 10));
});
afterAll(() => server.stop());

test.each([
  ['GET', '/entries'],
  ['PUT', `/entries/${SAMPLE.id}`],
  ['POST', '/entries/merge'],
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
])('%s %s is closed without a working token', async (method, path) => {
  expect((await first.call('POST', '/auth/sign-out', '')).status).toBe(204);
  expect((await first.call(method, path)).status).toBe(401);
  expect((await server.call(method, path)).status).toBe(401);
});

test('an edit made from the stored version replaces it', async () => {
  expect(
    textsOf(await second.put(version('Edited', 11, { baseUpdatedAt: at(10) }))),
  ).toEqual(['Edited']);
});

test.each([
  ['a later', 13, ['Second', 'First']],
  ['an earlier', 11, ['First', 'Second']],
  ['a simultaneous', 12, ['First', 'Second']],
])(
  '%s edit on another phone keeps both texts, however often it is sent',
  async (_, hour, texts) => {
    await first.put(version('First', 12, { baseUpdatedAt: at(10) }));
    const edit = version('Second', hour, {
      baseUpdatedAt: at(10),
      intention: 'Call home',
    });
    await second.put(edit);
    const entry = await second.put(edit);
    expect(textsOf(entry)).toEqual(texts);
    expect(JSON.stringify(entry)).toContain('Call home');

    const dismissal = {
      ...entry,
      baseUpdatedAt: entry.updatedAt,
      dismissedVersions: [entry.otherVersions[0].id],
    };
    expect(textsOf(await first.put(dismissal))).toEqual([texts[0]]);
  },
);

test('a deleted entry keeps no text, even when the client sends some', async () => {
  await second.put(version('A secret that lost', '09'));
  await first.put(version('A secret sent along', 14, { deleted: true }));
  await second.put(version('A secret sent late', 13));
  expect((await second.pull()).entries).toMatchObject([
    { deleted: true, body: '', deeds: [], otherVersions: [] },
  ]);
  expect(await server.dump()).not.toContain('A secret');
});

test('a late upload reaches a phone that has pulled newer entries', async () => {
  const { cursor } = await second.pull();
  await first.put({
    ...SAMPLE,
    id: randomUUID(),
    localDate: '2020-01-01',
    updatedAt: '2020-01-01T21:00:00Z',
  });
  const page = await second.pull(cursor);
  expect(page.entries).toMatchObject([{ localDate: '2020-01-01' }]);
  expect(await second.pull(page.cursor)).toEqual({
    entries: [],
    cursor: page.cursor,
    checkpoint: page.checkpoint,
    more: false,
  });
});

test('a merge marks the later arrival on a taken night, and a retry adds nothing', async () => {
  const guests = sampleEntries({ count: 2, lastNight: '2027-01-06', seed: 2 });
  const merged = await second.merge(guests);
  expect(merged).toMatchObject({
    existingDates: ['2027-01-06'],
    entries: [{ deviceCopy: true }, { deviceCopy: false }],
  });
  expect(await second.merge(guests)).toEqual({
    ...merged,
    previousCursor: merged.cursor,
  });
  expect((await first.pull()).entries.map(entry => entry.deviceCopy)).toEqual([
    false,
    true,
    false,
  ]);
});

test("one user can neither read nor change another's entry by its id", async () => {
  const stranger = await clientOf(randomUUID());
  expect((await stranger.pull()).entries).toEqual([]);
  expect(textsOf(await stranger.put(version('Older', '01')))).toEqual([
    'Older',
  ]);
  await stranger.merge([version('Newer', 23)]);
  expect((await first.pull()).entries.flatMap(textsOf)).toEqual(['Original']);
});

test('eight concurrent writers and a paging reader miss no row', async () => {
  const all = sampleEntries({ count: 480, lastNight: '2026-12-31', seed: 3 });
  const queue = [...all];
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 8 }, async () => {
      while (queue.length > 0) {
        await first.put(queue.pop());
      }
    }),
  ).finally(() => (isWriting = false));

  const seen = [];
  for (let cursor = '', isDone = false; !isDone;) {
    const wasWriting = isWriting;
    const page = await second.pull(cursor);
    seen.push(...page.entries.map(({ id }) => id));
    [cursor, isDone] = [page.cursor, !wasWriting && !page.more];
  }
  await writers;
  expect(seen.sort()).toEqual([SAMPLE, ...all].map(({ id }) => id).sort());
});

test('text that PostgreSQL refuses is cleaned, and bad entries are refused', async () => {
  expect((await first.put(version('a\0b\uD83C\r\n🌙', 11))).body).toBe(
    'ab\n🌙',
  );
  for (const bad of [
    { localDate: '2027-02-31' },
    { body: '🌙'.repeat(5001) },
    { id: randomUUID() },
    { updatedAt: 'today' },
  ]) {
    expect(
      (await first.call('PUT', `/entries/${SAMPLE.id}`, { ...SAMPLE, ...bad }))
        .status,
    ).toBe(400);
  }
  expect(await first.merge(Array(201).fill(SAMPLE))).toEqual({
    error: 'invalid_request',
  });
});

test('a database error puts no diary text in the answer or the log', async () => {
  await server.query(
    'alter table entries add constraint refuse_all check (false) not valid',
  );
  const answer = await first.call(
    'PUT',
    `/entries/${SAMPLE.id}`,
    version('My confession', 11),
  );
  await server.query('alter table entries drop constraint refuse_all');
  expect(answer).toEqual({ status: 500, body: { error: 'internal' } });
  expect(server.log()).toContain('23514');
  expect(server.log()).not.toContain('confession');
});

test('after deletion no row in any table refers to the user', async () => {
  const own = await startTestServer();
  const email = 'leaving@example.com';
  const { token } = await own.signInByEmail(email);
  await own.signIn('leaving', { email, email_verified: true });
  await own.call('PUT', `/entries/${SAMPLE.id}`, SAMPLE, token);
  await own.call(
    'POST',
    '/reflect/turn',
    { language: 'en', messages: [{ role: 'user', text: 'Fine' }] },
    token,
  );
  await own.call('POST', '/auth/email/request', { email });

  expect((await own.call('DELETE', '/account', '', token)).status).toBe(204);
  const { counters, ...tables } = JSON.parse(await own.dump());
  delete tables.diary_key;
  expect(Object.values(tables).flat()).toEqual([]);
  // What is left counts the network address: its code sends, sign-ins and reflections.
  expect(counters).toHaveLength(3);
  await own.stop();
});
