import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { sampleEntries } from '../../dev/samples/diary';
import { spawnBuiltServer } from '../support/builtServer';
import { setUpDeployment } from '../support/deployment';
import { findMailedCode, signInByEmail } from '../support/server';

const CHAT = {
  language: 'en',
  messages: [{ role: 'user', text: 'A good day' }],
};

const deployment = setUpDeployment();
const { startInstance } = deployment;

const startTwoInstances = (env = {}) =>
  Promise.all([startInstance(env), startInstance(env)]);

test.each([
  ['DATABASE_URL', () => ''],
  ['DATABASE_URL', () => `${deployment.env.DATABASE_URL}_missing`],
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
    await expect(startInstance({ [name]: value() })).rejects.toThrow(
      new RegExp(`^${name}[^\n]+\n$`),
    );
  },
);

test('two instances that migrate at once share codes, limits, budgets and tokens', async () => {
  const [one, two] = await startTwoInstances({ GUEST_DAILY_CALLS: '1' });
  const email = 'shared@example.com';
  deployment.model.answer = () => ({ message: 'How were your prayers?' });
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
      code: findMailedCode(deployment.mailbox, email),
    })
  ).body;
  expect(await statuses('POST', '/auth/sign-out', {}, token)).toEqual([
    204, 401,
  ]);
});

test('with one instance killed and the database cut under 200 clients, every write survives', async () => {
  const [one, two] = await startTwoInstances();
  const tokens = await Promise.all(
    Array.from(
      { length: 200 },
      async (_, index) =>
        (
          await signInByEmail(
            one.call,
            deployment.mailbox,
            `client${index}@example.com`,
          )
        ).token,
    ),
  );
  const entries = sampleEntries({ count: 6, lastNight: '2027-01-06' });
  let [acknowledged, failed] = [0, 0];
  const faults = {
    200: () => one.stop('SIGKILL'),
    400: deployment.database.cutConnections,
    700: deployment.database.cutConnections,
  };

  // An acknowledged write is never sent again, so one that was lost would show below.
  const deliver = async (token, entry, firstChoice) => {
    for (let tries = firstChoice; tries < 100; tries++) {
      const answer = await [one, two][tries % 2]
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
  const [one] = await startTwoInstances();
  let exitCode;
  deployment.model.answer = async () => {
    exitCode = one.stop();
    await pause(500);
    return { message: 'How were your prayers?' };
  };
  expect((await one.call('POST', '/reflect/turn', CHAT)).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a half-sent request delays the shutdown only until its deadline', async () => {
  const server = await startInstance({ SHUTDOWN_TIMEOUT_MS: '300' });
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.on('error', () => {});
  socket.write(
    'POST /auth/social HTTP/1.1\r\nHost: diary\r\nContent-Type: application/json\r\nContent-Length: 99\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(socket, 'data');
  expect(await server.stop()).toBe(1);
}, 20_000);

test('Apple sign-in without a revocation key starts with a warning', async () => {
  const server = spawnBuiltServer({
    ...deployment.env,
    APPLE_CLIENT_IDS: 'com.example',
  });
  let log = '';
  server.stdout.on('data', chunk => (log += chunk));
  await fetch(`${await server.listening}/health`);
  await server.stop();
  expect(log).toContain('APPLE_PRIVATE_KEY are not set');
});
