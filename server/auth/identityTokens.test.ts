import { decodeJwt, UnsecuredJWT } from 'jose';
import { createLocalIssuer } from '../../dev/server/localIssuer';
import { startTestServer } from '../../test/support/server';
import { sha256 } from '../hashes';
import { verifyIdentity } from './identityTokens';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const signIn = (provider, identityToken, nonce) =>
  server.call('POST', '/auth/social', { provider, identityToken, nonce });

describe.each(['apple', 'google'])('%s refuses a token that is', provider => {
  const issue = claims => server.issuer.issue(provider, claims);
  test.each([
    ['forged', async () => (await createLocalIssuer()).issue(provider)],
    ['expired', () => issue({ exp: 1 })],
    ['without an expiry', () => issue({ exp: undefined })],
    [
      'unsigned',
      async () => new UnsecuredJWT(decodeJwt(await issue())).encode(),
    ],
    ['for another audience', () => issue({ aud: 'another.app' })],
    ['from another issuer', () => issue({ iss: 'https://example.com' })],
    ['without a subject', () => issue({ sub: undefined })],
    ['not a token', () => 'hello'],
  ])('%s', async (_, makeToken) => {
    expect(await signIn(provider, await makeToken())).toEqual({
      status: 401,
      body: { error: 'unauthorized' },
    });
  });
});

test.each([
  ['its nonce', 200, 'secret'],
  ['no nonce', 401, undefined],
  ['an empty nonce', 401, ''],
  ['the hash copied from its claims', 401, sha256('secret')],
])('an Apple token sent with %s gets %i', async (_, status, nonce) => {
  const token = await server.issuer.issue('apple', { nonce: sha256('secret') });
  expect((await signIn('apple', token, nonce)).status).toBe(status);
});

test.each([
  ['no nonce, as from iOS,', 200, undefined],
  ['its nonce', 200, 'from-the-sdk'],
  ['another nonce', 401, 'other'],
])('a Google token sent with %s gets %i', async (_, status, nonce) => {
  const token = await server.issuer.issue('google', { nonce: 'from-the-sdk' });
  expect((await signIn('google', token, nonce)).status).toBe(status);
});

test('a provider with no audience is off', async () => {
  const trust = { apple: { ...server.issuer.trust, audiences: [] } };
  const identityToken = await server.issuer.issue('apple');
  await expect(
    verifyIdentity(trust, { provider: 'apple', identityToken }),
  ).rejects.toThrow('unauthorized');
});

test.each([
  ['apple', { email: 'a@example.com', email_verified: 'true' }, true],
  ['apple', { email: 'b@example.com', email_verified: 'false' }, false],
  [
    'google',
    { email: 'c@example.com', email_verified: true, hd: 'example.com' },
    true,
  ],
  ['google', { email: 'd@example.com', email_verified: true }, false],
  ['google', { email: 'e@gmail.com', email_verified: true }, true],
])(
  '%s with %j joins the email account: %s',
  async (provider, claims, isJoined) => {
    const byEmail = await server.signInByEmail(claims.email);
    const userOf = async extra =>
      (
        await signIn(
          provider,
          await server.issuer.issue(provider, { sub: claims.email, ...extra }),
        )
      ).body.userId;
    const userId = await userOf(claims);
    expect(userId === byEmail.userId).toBe(isJoined);
    expect(await userOf({})).toBe(userId);
  },
);
