import { Platform, Settings } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { createLock } from './lock';
import SecureWindow from './specs/NativeSecureWindow';

jest.mock('./specs/NativeSecureWindow', () => ({ setSecure: jest.fn() }));
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { set: jest.fn() },
}));
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getConstants: () => ({}),
  };
  return {
    ...jest.requireActual('react-native-keychain'),
    isPasscodeAuthAvailable: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    getGenericPassword: jest.fn(),
  };
});

const PROMPT = { title: 'Unlock your diary', cancel: 'Cancel' };

/** Android's keystore asks at the write, the iOS keychain at the read. */
const phoneOn = os => {
  const phone = { hasPasscode: true, item: null, ask: jest.fn() };
  const openItem = async (asksOn, { authenticationPrompt }) => {
    if (phone.item.isInvalidated) {
      throw new Error('E_AUTH_INVALIDATED');
    }
    if (
      os === asksOn &&
      phone.item.accessControl === 'BiometryAnyOrDevicePasscode'
    ) {
      await phone.ask(authenticationPrompt);
    }
    return phone.item;
  };
  Keychain.isPasscodeAuthAvailable.mockImplementation(
    async () => phone.hasPasscode,
  );
  Keychain.resetGenericPassword.mockImplementation(async () => {
    phone.item = null;
  });
  Keychain.setGenericPassword.mockImplementation((_user, _secret, options) => {
    phone.item = { ...phone.item, ...options };
    return openItem('android', options);
  });
  Keychain.getGenericPassword.mockImplementation(options =>
    openItem('ios', options),
  );
  return { phone, lock: createLock() };
};

describe.each(['android', 'ios'])('on %s', os => {
  test('every unlock asks once, and a cancel after a success stays locked', async () => {
    const { phone, lock } = phoneOn(os);
    expect(await lock.verifyOwner(PROMPT)).toBe(true);
    phone.ask.mockRejectedValueOnce(new Error('E_AUTH_CANCELED'));
    expect(await lock.verifyOwner(PROMPT)).toBe(false);
    expect(await lock.verifyOwner(PROMPT)).toBe(true);
    expect(phone.ask.mock.calls).toEqual([[PROMPT], [PROMPT], [PROMPT]]);
  });

  test('a new fingerprint or passcode does not shut the owner out', async () => {
    const { phone, lock } = phoneOn(os);
    await lock.verifyOwner(PROMPT);
    phone.item.isInvalidated = true;
    expect(await lock.verifyOwner(PROMPT)).toBe(true);
    expect(phone.ask).toHaveBeenCalledTimes(2);
  });

  test('overlapping calls share one prompt and its answer', async () => {
    const { phone, lock } = phoneOn(os);
    phone.ask.mockRejectedValueOnce(new Error('E_AUTH_CANCELED'));
    expect(
      await Promise.all([lock.verifyOwner(PROMPT), lock.verifyOwner(PROMPT)]),
    ).toEqual([false, false]);
    expect(phone.ask).toHaveBeenCalledTimes(1);
  });
});

test('the lock is available only while the phone has a passcode', async () => {
  const { phone, lock } = phoneOn('ios');
  expect(await lock.isAvailable()).toBe(true);
  phone.hasPasscode = false;
  expect(await lock.isAvailable()).toBe(false);
});

test('a keychain that fails or loses the item lets nobody in', async () => {
  const { lock } = phoneOn('ios');
  Keychain.setGenericPassword.mockRejectedValueOnce(
    new Error('E_INTERNAL_ERROR'),
  );
  expect(await lock.verifyOwner(PROMPT)).toBe(false);
  Keychain.getGenericPassword.mockResolvedValueOnce(false);
  expect(await lock.verifyOwner(PROMPT)).toBe(false);
});

test.each([true, false])(
  'setPrivate(%s) reaches the native side of each platform',
  isPrivate => {
    jest.clearAllMocks();
    for (const os of ['android', 'ios']) {
      Platform.OS = os;
      createLock().setPrivate(isPrivate);
    }
    expect(SecureWindow.setSecure.mock.calls).toEqual([[isPrivate]]);
    expect(Settings.set.mock.calls).toEqual([
      [{ coversAppSwitcher: isPrivate }],
    ]);
  },
);
