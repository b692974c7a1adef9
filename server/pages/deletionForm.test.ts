import { randomUUID } from 'node:crypto';
import { CODE_ATTEMPTS } from '@muhasabah/core';
import Mustache from 'mustache';
import { sampleEntries } from '../../dev/samples/diary';
import { startTestServer } from '../../test/support/server';
import { TEXTS } from './texts';

const { errors, deletedHeading, notFoundHeading } = TEXTS.en.deletion;
const [ENTRY] = sampleEntries({ count: 1, lastNight: '2027-01-06' });

let server, email, account;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const subject = randomUUID();
  email = `${subject}@example.com`;
  const claims = { sub: subject, email, email_verified: true };
  const response = await server.call('POST', '/auth/social', {
    provider: 'apple',
    identityToken: await server.issuer.issue('apple', claims),
    authorizationCode: server.apple.issueCode(subject),
  });
  account = { ...response.body, subject };
});
afterAll(() => server.stop());

const submitForm = async (fields, url = `${server.url}/account/delete`) => {
  const body = new URLSearchParams(fields);
  return (await fetch(url, { method: 'POST', body })).text();
};

const requestCode = async (address = email) => {
  await submitForm({ email: address });
  return server.codeFor(address);
};

const hasAccount = async () => (await server.dump()).includes(account.userId);

test('the mailed code deletes the account and its entries', async () => {
  await server.call('PUT', `/entries/${ENTRY.id}`, ENTRY, account.token);
  const code = await requestCode();
  expect(await hasAccount()).toBe(true);
  expect(await submitForm({ email, code })).toContain(deletedHeading);
  expect(await hasAccount()).toBe(false);
});

test('the deletion revokes the Apple token', async () => {
  const getSubjects = () => [...server.apple.state.refreshTokens.values()];
  expect(getSubjects()).toContain(account.subject);
  await submitForm({ email, code: await requestCode() });
  expect(getSubjects()).not.toContain(account.subject);
});

test("the mail names the deletion, in the page's language", async () => {
  await submitForm({ email }, `${server.url}/account/delete?language=tr`);
  expect(server.mailbox.mail[0].subject).toContain('hesabını silme');
});

test('a pasted address and Arabic digits are accepted', async () => {
  const typedEmail = ` ${email.toUpperCase()}\n`;
  await submitForm({ email: typedEmail });
  const code = server
    .codeFor(email)
    .replace(/\d/g, digit => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `);
  expect(await submitForm({ email: typedEmail, code })).toContain(
    deletedHeading,
  );
});

test('the right code is refused after five wrong ones', async () => {
  const code = await requestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < CODE_ATTEMPTS; index++) {
    await submitForm({ email, code: wrongCode });
  }
  expect(await submitForm({ email, code })).toContain(errors.codeRefused);
  expect(await hasAccount()).toBe(true);
});

test('a sign-in code deletes nothing', async () => {
  await server.call('POST', '/auth/email/request', { email });
  await submitForm({ email, code: server.codeFor(email) });
  expect(await hasAccount()).toBe(true);
});

test('a deletion code signs nobody in', async () => {
  const attempt = { email, code: await requestCode() };
  const response = await server.call('POST', '/auth/email/verify', attempt);
  expect(response.status).toBe(401);
});

test('only the right code reveals that an address has no account', async () => {
  const unknown = 'unknown@example.com';
  const knownPage = await submitForm({ email });
  expect(await submitForm({ email: unknown })).toBe(
    knownPage.replaceAll(email, unknown),
  );
  const code = server.codeFor(unknown);
  expect(await submitForm({ email: unknown, code })).toContain(notFoundHeading);
});

test('a repeated request still shows the code field', async () => {
  await requestCode();
  expect(await submitForm({ email })).toContain('id="code"');
});

test('an invalid address stays in its field as text', async () => {
  const html = await submitForm({ email: '"><b>{{language}}' });
  expect(html).toContain(errors.emailInvalid);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;{{language}}"');
});

test('an oversized form gets the page with an error', async () => {
  expect(await submitForm({ email: 'x'.repeat(9000) })).toContain(
    Mustache.escape(errors.failed),
  );
});

test('an unreachable mail server is reported on the page', async () => {
  const other = await startTestServer();
  await other.mailbox.stop();
  const html = await submitForm({ email }, `${other.url}/account/delete`);
  await other.stop();
  expect(html).toContain(Mustache.escape(errors.mailUnavailable));
});
