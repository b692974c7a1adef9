import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createIdentityProviders } from './identity';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const providersOn = (os, changes = {}) => {
  Platform.OS = os;
  return createIdentityProviders({
    APPLE_SIGN_IN: 'on',
    GOOGLE_WEB_CLIENT_ID: 'web-id',
    GOOGLE_IOS_CLIENT_ID: 'ios-id',
    ...changes,
  });
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', {}, ['apple', 'google']],
  ['ios', { APPLE_SIGN_IN: '' }, []],
  ['ios', { GOOGLE_IOS_CLIENT_ID: '' }, ['apple']],
  ['android', { GOOGLE_IOS_CLIENT_ID: '' }, ['google']],
  ['android', { GOOGLE_WEB_CLIENT_ID: '' }, []],
])('%s with %j offers %j', (os, changes, offered) => {
  expect(Object.keys(providersOn(os, changes))).toEqual(offered);
});

test('Apple is asked for the email alone, and the proof carries the nonce and authorization code', async () => {
  const proof = {
    identityToken: 'token',
    nonce: 'raw',
    authorizationCode: 'code',
  };
  appleAuth.performRequest.mockResolvedValueOnce({ ...proof, user: '001' });
  expect(await providersOn('ios').apple()).toEqual(proof);
  expect(appleAuth.performRequest.mock.calls).toMatchObject([
    [{ requestedScopes: [appleAuth.Scope.EMAIL] }],
  ]);
});

test("closing Apple's sheet is null, and a failure or a missing token rejects", async () => {
  const { apple } = providersOn('ios');
  appleAuth.performRequest
    .mockRejectedValueOnce({ code: '1001' })
    .mockRejectedValueOnce({ code: '1004' })
    .mockResolvedValueOnce({ identityToken: null });
  expect(await apple()).toBeNull();
  await expect(apple()).rejects.toEqual({ code: '1004' });
  await expect(apple()).rejects.toThrow('no identity token');
});

test('Google is set up only when chosen, and forgets the account afterwards', async () => {
  const { google } = providersOn('ios');
  expect(GoogleSignin.configure).not.toHaveBeenCalled();

  GoogleSignin.signIn.mockResolvedValueOnce({
    type: 'success',
    data: { idToken: 'token' },
  });
  expect(await google()).toEqual({ identityToken: 'token' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'web-id',
    iosClientId: 'ios-id',
  });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test("closing Google's sheet is null, and a phone without Play services rejects", async () => {
  const { google } = providersOn('android');
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect(await google()).toBeNull();
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('missing'));
  await expect(google()).rejects.toThrow('missing');
});
