import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));

test('a network that Android has not validated is online if the server answers', async () => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({
      type: 'vpn',
      isConnected: true,
      isInternetReachable: false,
    }),
  };
  global.fetch = jest.fn(async () => ({ status: 200 }));
  // NetInfo reads its native module on import.
  const { createPortableServices } = require('./portableServices');
  const listener = jest.fn();

  createPortableServices('https://api.example.invalid').watchConnection(
    listener,
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(fetch.mock.lastCall[0]).toBe('https://api.example.invalid/health');
  expect(listener).toHaveBeenLastCalledWith(true);
});
