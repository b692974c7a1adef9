import { startTestServer } from '../../test/support/server';
import { getNetwork } from './network';

const CHAT = {
  language: 'en',
  messages: [{ role: 'user', text: 'A good day' }],
};

let server;
afterEach(() => server?.stop());

const getStatuses = async (
  times,
  address,
  token = undefined,
  path = '/reflect/turn',
  body = CHAT,
) => {
  const calls = Array.from({ length: times }, () =>
    server.call('POST', path, body, token, { 'x-forwarded-for': address }),
  );
  return (await Promise.all(calls)).map(({ status }) => status).sort();
};

test('an IPv6 subscriber counts as one address', () => {
  expect(getNetwork('2001:db8:1:2::1')).toBe(
    getNetwork('2001:db8:1:2:ffff::9'),
  );
  expect(getNetwork('::ffff:192.0.2.1')).toBe('192.0.2.1');
});

test("one address gets a small share of the guests' budget, and accounts have their own", async () => {
  server = await startTestServer({
    env: { GUEST_DAILY_CALLS: '40', TRUSTED_PROXIES: '127.0.0.1' },
  });
  for (let guest = 1; guest <= 20; guest++) {
    expect(await getStatuses(3, `192.0.2.${guest}`)).toEqual([200, 200, 429]);
  }
  expect(await getStatuses(1, '192.0.2.21')).toEqual([429]);
  expect(
    await getStatuses(3, '192.0.2.1', (await server.signIn('member')).token),
  ).toEqual([200, 200, 200]);
});

test('a forwarded address is ignored unless its proxy is trusted', async () => {
  server = await startTestServer({
    env: { CALLS_PER_ADDRESS_MINUTE: '1', TRUSTED_PROXIES: '10.0.0.1' },
  });
  expect([
    ...(await getStatuses(1, '192.0.2.1')),
    ...(await getStatuses(1, '192.0.2.2')),
  ]).toEqual([200, 429]);
});

test('a report mails its text and nothing else, under a rate limit', async () => {
  server = await startTestServer({ env: { REPORT_EMAIL: 'team@example.com' } });
  const text = 'Bcc: other@example.com\n\n<b>An odd reply</b>';
  expect(
    await getStatuses(11, '', undefined, '/reflect/report', {
      text,
      messages: CHAT.messages,
    }),
  ).toEqual([...Array(10).fill(204), 429]);
  const [mail] = server.mailbox.mail;
  expect([mail.to, mail.text.trim()]).toEqual(['team@example.com', text]);
});
