import type { Secrets } from '../../src/services/secrets';

const KEY = 'dev:keychain';

export const browserSecrets: Secrets = {
  readValue: async () => localStorage.getItem(KEY),
  writeValue: async value => localStorage.setItem(KEY, value),
};
