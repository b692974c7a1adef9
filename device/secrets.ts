import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../src/services/secrets';

const service = 'account';

export const keychainSecrets: Secrets = {
  readValue: async () => {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  writeValue: async value => {
    const result = await setGenericPassword('account', value, {
      service,
      // Sync can still be running when the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword returned false');
    }
  },
};
