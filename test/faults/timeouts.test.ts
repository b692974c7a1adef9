import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { sampleEntries } from '../../dev/samples/diary';
import { withConnection } from '../../server/db/database';
import { createTestDatabase, startTestServer } from '../support/server';
import { startStallingProxy } from '../support/stallingProxy';

const POOL_SIZE = 10;
const [ENTRY] = sampleEntries({ count: 1, lastNight: '2027-01-06' });

let database, proxy, server, token;
beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startStallingProxy(database.url);
  server = await startTestServer({
    database,
    env: {
      DATABASE_URL: proxy.url,
      DATABASE_TIMEOUT_MS: '1500',
      REQUEST_TIMEOUT_MS: '1500',
    },
  });
  ({ token } = await server.signIn('user'));
});
afterEach(async () => {
  proxy.stop();
  await server.stop();
});

const putEntry = async () =>
  (await server.call('PUT', `/entries/${ENTRY.id}`, ENTRY, token)).status;

test.each([
  ['a single query', /find_caller/],
  ['BEGIN', /begin/],
])(
  'the server recovers after every pooled connection goes silent in %s',
  async (_, pattern) => {
    proxy.stallAfter(pattern);
    const statuses = await Promise.all(
      Array.from({ length: POOL_SIZE }, putEntry),
    );
    expect(statuses).toEqual(Array(POOL_SIZE).fill(500));
    proxy.stallAfter(null);
    expect(await putEntry()).toBe(200);
  },
);

test("a silent transaction is rolled back and releases the account's lock", async () => {
  proxy.stallAfter(/insert into "entries"/);
  expect(await putEntry()).toBe(500);
  proxy.stallAfter(null);
  expect(await database.query('table entries')).toEqual([]);
  expect(await putEntry()).toBe(200);
});

test('a statement that waits for a lock is cancelled in PostgreSQL too', () =>
  withConnection(database.url, async client => {
    await client.query('begin; lock table entries');
    expect(await putEntry()).toBe(500);
    expect(await database.countLockWaits()).toBe(0);
  }));

test.each([
  ['headers', 'POST /auth/social HTTP/1.1\r\nHost: diary\r\n'],
  [
    'body',
    'POST /auth/social HTTP/1.1\r\nHost: diary\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
  ],
])('a request that stops in its %s gets 408', async (_, request) => {
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.write(request);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
});
