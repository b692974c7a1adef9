import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../src/services';
import type { BuildSettings } from './buildSettings';
import { createFiles } from './files';
import { createIdentityProviders } from './identity';
import { createLock } from './lock';
import { createPortableServices } from './portableServices';
import { ProviderButton } from './ProviderButton';
import { createReminders } from './reminders';
import { keychainSecrets } from './secrets';
import { createSharing } from './sharing';
import TimeZoneCache from './specs/NativeTimeZoneCache';
import { TimePicker } from './TimePicker';

/** Without the reset, Hermes would keep the time zone in which the app was launched. */
const getCurrentTime = (): Date => {
  TimeZoneCache.resetCache();
  return new Date();
};

export const createPhoneServices = (settings: BuildSettings): Services => ({
  ...createPortableServices(settings.API_URL.replace(/\/+$/, '')),
  now: getCurrentTime,
  ProviderButton,
  TimePicker,
  secrets: keychainSecrets,
  copyText: text => Clipboard.setString(text),
  reminders: createReminders(getCurrentTime),
  files: createFiles(),
  sharing: createSharing(),
  lock: createLock(),
  identityProviders: createIdentityProviders(settings),
  applyAppearance: ({ theme }) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplash: () => BootSplash.hide({ fade: true }),
});
