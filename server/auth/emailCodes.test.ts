import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../test/support/server';

let server, email;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  email = `in'${randomUUID().slice(0, 8)}@example.com`;
});
afterAll(() => server.stop());

const request = async (body = {}) =>
  (await server.call('POST', '/auth/email/request', { email, ...body })).status;
const verify = (code, address = email) =>
  server.call('POST', '/auth/email/verify', { email: address, code });
const getStatus = async code => (await verify(code)).status;
const code = () => server.codeFor(email);
const wrongCode = () => (code() === '000000' ? '000001' : '000000');
const advanceTime = seconds =>
  server.query(
    'update email_codes set sent_at = sent_at - make_interval(secs => $1)',
    [seconds],
  );
const guessWrong = times =>
  Promise.all(Array.from({ length: times }, () => getStatus(wrongCode())));

test('a code arrives in the language asked for, works once, and leads to the same account again', async () => {
  expect(await request({ language: 'tr' })).toBe(204);
  expect(server.mailbox.mail[0].subject).toContain('giriş kodun');
  const first = await verify(code());
  expect(await getStatus(code())).toBe(401);

  expect(await request()).toBe(204);
  const second = await verify(code());
  expect(second.body.userId).toBe(first.body.userId);
  expect(second.body.token).not.toBe(first.body.token);
});

test('neither the database nor the log holds a code or a token', async () => {
  await request();
  expect(await server.dump()).not.toContain(email);
  expect(await server.dump()).not.toContain(`"${code()}"`);
  const { token } = (await verify(code())).body;
  await server.call('GET', '/entries', undefined, token);
  expect(await server.dump()).not.toContain(token);
  for (const secret of [token, email, `"${code()}"`, 'remoteAddress']) {
    expect(server.log()).not.toContain(secret);
  }
});

test('addresses and codes are taken as people type or paste them', async () => {
  expect(
    await request({
      email: `\u200F <${email.toLocaleUpperCase('tr').replace("'", '’').replace('.', '. ')}>\n`,
    }),
  ).toBe(204);
  const arabic = code().replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
  expect(
    (
      await verify(
        `\uFEFF ${arabic.slice(0, 3)}-${arabic.slice(3)}\r\n`,
        `${email}. `,
      )
    ).status,
  ).toBe(200);
});

test.each([
  'name',
  'name@example',
  'a b@example.com',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('%j is not an address', async address =>
  expect(await request({ email: address })).toBe(400),
);

test.each([
  [590, 200],
  [601, 401],
])('after %i seconds a code gets %i', async (seconds, status) => {
  await request();
  await advanceTime(seconds);
  expect(await getStatus(code())).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
  [30, 401],
])(
  'after %i wrong tries at once the right code gets %i',
  async (tries, status) => {
    await request();
    expect(new Set(await guessWrong(tries))).toEqual(new Set([401]));
    expect(await getStatus(code())).toBe(status);
  },
);

test('a new code needs a minute while one is out, and five an hour is the most', async () => {
  const statuses = [await request(), await request()];
  for (let more = 0; more < 5; more++) {
    await advanceTime(61);
    statuses.push(await request());
  }
  expect(statuses).toEqual([204, 429, 204, 204, 204, 204, 429]);
});

test('resending does not reset the twenty failures a day', async () => {
  for (let round = 0; round < 4; round++) {
    await request();
    await guessWrong(5);
    await advanceTime(61);
  }
  await request();
  expect(await getStatus(code())).toBe(429);
});

test('a dead mail server is named, and uses up no send', async () => {
  const cutOff = await startTestServer();
  await cutOff.mailbox.stop();
  for (let tries = 0; tries < 7; tries++) {
    expect(await cutOff.call('POST', '/auth/email/request', { email })).toEqual(
      { status: 503, body: { error: 'mail_unavailable' } },
    );
  }
  await cutOff.stop();
});
