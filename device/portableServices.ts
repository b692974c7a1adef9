import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Services } from '../src/services';
import { STORAGE_NAME } from './storageName';

const STREAK_TAP_DELAY_MS = 500;

/** The services whose libraries work on a phone and in a browser alike. */
export const portableServices = (apiUrl: string) => {
  // Left alone, NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
  });
  return {
    apiUrl,
    storage: createAsyncStorage(STORAGE_NAME),
    now: () => new Date(),
    locale: () => ({
      languageCodes: getLocales().map(({ languageCode }) => languageCode),
      countryCode: getCountry(),
      uses24HourClock: uses24HourClock(),
    }),
    watchConnection: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    watchAppState: listener => {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
    haptics: {
      saved: () => trigger('impactLight'),
      streakGained: () => {
        setTimeout(() => trigger('notificationSuccess'), STREAK_TAP_DELAY_MS);
      },
    },
  } satisfies Partial<Services>;
};
