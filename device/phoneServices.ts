import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../src/services';
import type { BuildSettings } from './buildSettings';
import { createFiles } from './files';
import { createIdentityProviders } from './identity';
import { createLock } from './lock';
import { portableServices } from './portableServices';
import { createReminders } from './reminders';
import { keychainSecrets } from './secrets';
import { createSharing } from './sharing';
import { TimePicker } from './TimePicker';

export const phoneServices = (settings: BuildSettings): Services => {
  const portable = portableServices(settings.API_URL.replace(/\/+$/, ''));
  return {
    ...portable,
    TimePicker,
    secrets: keychainSecrets,
    copyText: text => Clipboard.setString(text),
    reminders: createReminders(portable.now),
    files: createFiles(),
    sharing: createSharing(),
    lock: createLock(),
    identityProviders: createIdentityProviders(settings),
    applyAppearance: ({ theme }) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
};
