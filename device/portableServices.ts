import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Services } from '../src/services';
import { watchAppState } from './appState';
import { STORAGE_NAME } from './storageName';

const STREAK_TAP_DELAY_MS = 500;

/** The services whose libraries work on a phone and in a browser alike. */
export const createPortableServices = (apiUrl: string) => {
  // Left alone, NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    // Android's own answer is false behind some VPNs, and wherever its Google probe is blocked.
    useNativeReachability: false,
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
    watchAppState,
    haptics: {
      saved: () => trigger('impactLight'),
      streakGained: () => {
        setTimeout(() => trigger('notificationSuccess'), STREAK_TAP_DELAY_MS);
      },
    },
  } satisfies Partial<Services>;
};
