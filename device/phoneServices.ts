import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../src/services';
import type { BuildSettings } from './buildSettings';
import { createFiles } from './files';
import { createIdentityProviders } from './identity';
import { createLock } from './lock';
import { portableServices } from './portableServices';
import { createReminders } from './reminders';
import { keychainSecrets } from './secrets';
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
    lock: createLock(),
    identityProviders: createIdentityProviders(settings),
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
};
