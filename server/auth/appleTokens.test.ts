import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../test/support/server';

let server, apple, subject, logOffset;
beforeAll(async () => {
  server = await startTestServer();
  apple = server.apple.state;
});
beforeEach(() => {
  subject = randomUUID();
  logOffset = server.log().length;
  apple.mode = 'online';
  apple.refreshTokens.clear();
});
afterAll(() => server.stop());

const signIn = async (authorizationCode = server.apple.issueCode(subject)) => {
  const response = await server.call('POST', '/auth/social', {
    provider: 'apple',
    identityToken: await server.issuer.issue('apple', { sub: subject }),
    authorizationCode,
  });
  expect(response.status).toBe(200);
  return response.body;
};

const expectDeletion = async ({ token, userId }) => {
  const response = await server.call('DELETE', '/account', undefined, token);
  expect(response.status).toBe(204);
  expect(await server.dump()).not.toContain(userId);
};

const selectStoredToken = async () => {
  const [row] = await server.query(
    'select apple_token from identities where subject = $1',
    [subject],
  );
  return row.apple_token;
};

const getLog = () => server.log().slice(logOffset);

test('deleting an account revokes its token and no other', async () => {
  const account = await signIn();
  subject = 'other';
  await signIn();
  expect(apple.refreshTokens.size).toBe(2);
  await expectDeletion(account);
  expect([...apple.refreshTokens.values()]).toEqual(['other']);
});

test('the refresh token is readable in neither the database nor the log', async () => {
  await signIn();
  const [refreshToken] = apple.refreshTokens.keys();
  expect((await selectStoredToken()).includes(refreshToken)).toBe(false);
  expect(getLog()).not.toContain(refreshToken);
});

test('a later sign-in with a refused code keeps the stored token', async () => {
  await signIn();
  await expectDeletion(await signIn('expired-code'));
  expect(apple.refreshTokens.size).toBe(0);
});

test("another Apple user's code is not stored", async () => {
  await signIn(server.apple.issueCode('other'));
  expect(await selectStoredToken()).toBeNull();
});

describe.each([
  ['refuses', 'invalid_client'],
  ['hangs', 'DOMException'],
])('while Apple %s', (mode, loggedCause) => {
  test('a sign-in finishes, and the failure is logged', async () => {
    apple.mode = mode;
    await signIn();
    expect(getLog()).toMatch(new RegExp(`${loggedCause}.*token not stored`));
  });

  test('a deletion finishes, and the failure is logged', async () => {
    const account = await signIn();
    apple.mode = mode;
    await expectDeletion(account);
    expect(getLog()).toMatch(new RegExp(`${loggedCause}.*token not revoked`));
  });
});

test('a damaged stored token does not prevent the deletion', async () => {
  const account = await signIn();
  await server.query("update identities set apple_token = 'damaged'");
  await expectDeletion(account);
  expect(getLog()).toContain('Apple token not revoked');
});
