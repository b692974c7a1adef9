import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { sampleEntries } from '../../dev/samples/diary';
import { startMailbox } from '../../dev/server/mailbox';
import {
  buildServerBundle,
  productionEnv,
  startBuiltServer,
} from '../support/builtServer';
import { startModelServer } from '../support/modelServer';
import { codeIn, scratchDatabase, signInByEmail } from '../support/server';

const CHAT = {
  language: 'en',
  messages: [{ role: 'user', text: 'A good day' }],
};

let database, mailbox, model, env, instances;

const startTwo = async (more = {}) => {
  instances = await Promise.all(
    [1, 2].map(() => startBuiltServer({ ...env, ...more })),
  );
  return instances;
};

beforeAll(async () => {
  buildServerBundle();
  [mailbox, model] = await Promise.all([startMailbox(), startModelServer()]);
});
beforeEach(async () => {
  instances = [];
  database = await scratchDatabase();
  env = productionEnv({ database, mailbox, model });
});
afterEach(async () => {
  await Promise.all(instances.map(instance => instance.stop()));
  await database.drop();
});
afterAll(() => Promise.all([mailbox.stop(), model.stop()]));

test.each([
  ['DATABASE_URL', () => ''],
  ['DATABASE_URL', () => `${env.DATABASE_URL}_missing`],
  ['AUTH_SECRET', () => 'short'],
  ['PORT', () => 'eighty'],
  ['SMTP_URL', () => 'mail.example.com'],
  ['MODEL_NAME', () => ' '],
  ['TRUSTED_PROXIES', () => 'yes'],
  ['TRUSTED_PROXIES', () => '0.0.0.0/0'],
  ['APPLE_TEAM_ID', () => 'ONLYATEAM1'],
])(
  'a wrong %s stops the start with one line that names it',
  async (name, value) => {
    await expect(startBuiltServer({ ...env, [name]: value() })).rejects.toThrow(
      new RegExp(`^${name}[^\n]+\n$`),
    );
  },
);

test('two instances that migrate at once share codes, limits, budgets and tokens', async () => {
  const [one, two] = await startTwo({ GUEST_DAILY_CALLS: '1' });
  const email = 'shared@example.com';
  model.answer = () => ({ message: 'How were your prayers?' });
  const statuses = async (...call) => [
    (await one.call(...call)).status,
    (await two.call(...call)).status,
  ];

  expect(await statuses('POST', '/auth/email/request', { email })).toEqual([
    204, 429,
  ]);
  expect(await statuses('POST', '/reflect/turn', CHAT)).toEqual([200, 429]);
  const { token } = (
    await two.call('POST', '/auth/email/verify', {
      email,
      code: codeIn(mailbox, email),
    })
  ).body;
  expect(await statuses('POST', '/auth/sign-out', {}, token)).toEqual([
    204, 401,
  ]);
});

test('with one instance killed and the database cut under 200 clients, every write survives', async () => {
  const [one, two] = await startTwo();
  const tokens = await Promise.all(
    Array.from(
      { length: 200 },
      async (_, index) =>
        (await signInByEmail(one.call, mailbox, `client${index}@example.com`))
          .token,
    ),
  );
  const entries = sampleEntries({ count: 6, lastNight: '2027-01-06' });
  let [acknowledged, failed] = [0, 0];
  const faults = {
    200: () => one.stop('SIGKILL'),
    400: database.cutConnections,
    700: database.cutConnections,
  };

  // An acknowledged write is never sent again, so one that was lost would show below.
  const deliver = async (token, entry, firstChoice) => {
    for (let tries = firstChoice; tries < 100; tries++) {
      const answer = await instances[tries % 2]
        .call('PUT', `/entries/${entry.id}`, entry, token)
        .catch(() => null);
      if (answer?.status === 200) {
        return faults[++acknowledged]?.();
      }
      failed++;
      await pause(50);
    }
  };
  await Promise.all(
    tokens.map(async (token, index) => {
      for (const entry of entries) {
        await deliver(token, entry, index % 2);
      }
    }),
  );

  expect(failed).toBeGreaterThan(0);
  for (const token of tokens) {
    expect(
      (await two.call('GET', '/entries', undefined, token)).body.entries,
    ).toMatchObject(entries);
  }
}, 180_000);

test('shutdown finishes the requests in flight', async () => {
  const [one] = await startTwo();
  let exitCode;
  model.answer = async () => {
    exitCode = one.stop();
    await pause(500);
    return { message: 'How were your prayers?' };
  };
  expect((await one.call('POST', '/reflect/turn', CHAT)).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a half-sent request delays the shutdown only until its deadline', async () => {
  const server = await startBuiltServer({ ...env, SHUTDOWN_TIMEOUT_MS: '300' });
  instances = [server];
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.on('error', () => {});
  socket.write(
    'POST /auth/social HTTP/1.1\r\nHost: diary\r\nContent-Type: application/json\r\nContent-Length: 99\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(socket, 'data');
  expect(await server.stop()).toBe(1);
}, 20_000);
