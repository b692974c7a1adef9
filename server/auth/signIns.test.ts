import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { startTestServer } from '../../test/support/server';
import { toDatabase, withConnection } from '../db/database';
import { deleteExpiredSignIns } from './signIns';

let server, subject, token, userId;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  subject = randomUUID();
  ({ token, userId } = await server.signIn(subject));
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const getPullStatus = async (bearerToken = token) =>
  (await server.call('GET', '/entries', undefined, bearerToken)).status;

const advanceDays = async dayCount => {
  await server.query(
    'update sign_ins set used_at = used_at - make_interval(days => $1)',
    [dayCount],
  );
  await server.query(
    'update users set signed_in_at = signed_in_at - make_interval(days => $1)',
    [dayCount],
  );
};

const selectSignIns = () =>
  server.query('select xmin, * from sign_ins where user_id = $1', [userId]);

test.each([
  [364, 200],
  [366, 401],
])('a token unused for %i days gets %i', async (dayCount, status) => {
  await advanceDays(dayCount);
  expect([await getPullStatus(), await getPullStatus()]).toEqual([
    status,
    status,
  ]);
});

test('a token used once every Ramadan never expires', async () => {
  for (let year = 0; year < 3; year++) {
    await advanceDays(355);
    expect(await getPullStatus()).toBe(200);
  }
});

test('a second use on the same day writes nothing', async () => {
  await advanceDays(2);
  await getPullStatus();
  const rows = await selectSignIns();
  await getPullStatus();
  expect(await selectSignIns()).toEqual(rows);
});

test.each([0, 2])('an idle pull after %i days is one query', async dayCount => {
  await advanceDays(dayCount);
  const query = jest.spyOn(pg.Client.prototype, 'query');
  expect(await getPullStatus()).toBe(200);
  expect(query).toHaveBeenCalledTimes(1);
});

test('concurrent sign-ins leave an account 20 tokens', async () => {
  await Promise.all(Array.from({ length: 30 }, () => server.signIn(subject)));
  expect(await selectSignIns()).toHaveLength(20);
});

test('the cap ends an unused sign-in and keeps an older one that is in use', async () => {
  const unused = await server.signIn(subject);
  for (let index = 0; index < 25; index++) {
    await server.signIn(subject);
    expect(await getPullStatus()).toBe(200);
  }
  expect(await getPullStatus(unused.token)).toBe(401);
});

test("one account's sign-ins do not end another's", async () => {
  await Promise.all(Array.from({ length: 21 }, () => server.signIn('other')));
  expect(await getPullStatus()).toBe(200);
});

test('the sweep deletes only expired sign-ins', async () => {
  await advanceDays(366);
  const current = await server.signIn(subject);
  await withConnection(server.settings.DATABASE_URL, client =>
    deleteExpiredSignIns(toDatabase(client)),
  );
  expect(await selectSignIns()).toHaveLength(1);
  expect(await getPullStatus(current.token)).toBe(200);
});
