import { FORMAT_VERSION } from '@muhasabah/core';
import { createTransform, type PersistConfig } from 'redux-persist';
import * as v from 'valibot';
import type { Services } from '../../services';
import { createQueue } from '../../utils/queue';
import { type Account, accountSchema } from '../account/slice';
import type { Diary } from '../diary/entryRows';
import type { RootState } from '../types';
import { openKeychain } from './keychain';
import { readState, STATE_COPY_ROW, STATE_KEY, STATE_ROW } from './readState';
import { STORED_SLICES } from './storedState';

interface PersistHooks {
  getAccount(): Account;
  onWrite(hasFailed: boolean): void;
}

const omitSecrets = createTransform(
  (account: Account) => v.parse(accountSchema, account),
  null,
  {
    whitelist: ['account'],
  },
);

/**
 * Reads the state before redux-persist starts, and rejects if that fails.
 * Left to read it itself, the library responds to a failed read by writing the empty state.
 */
export const createPersistConfig = async (
  services: Services,
  diary: Diary,
  hooks: PersistHooks,
) => {
  const { storage } = services;
  const keychain = await openKeychain(services.secrets);
  const state = await readState(services, diary, keychain.credentials);

  const runExclusive = createQueue();
  let unwrittenRow: string | null = null;

  // The library swallows write errors, so the newest row is kept until it is written.
  const writeNewestRow = () =>
    runExclusive(async () => {
      const row = unwrittenRow;
      if (!row) {
        return;
      }
      try {
        // The row holds drafts, so it is written even if the keychain fails.
        await keychain
          .writeCredentials(hooks.getAccount())
          .finally(() =>
            storage.setMany({ [STATE_ROW]: row, [STATE_COPY_ROW]: row }),
          );
      } catch (error) {
        hooks.onWrite(true);
        throw error;
      }
      if (unwrittenRow === row) {
        unwrittenRow = null;
      }
      hooks.onWrite(false);
    });

  const config: PersistConfig<RootState> = {
    key: STATE_KEY,
    version: FORMAT_VERSION,
    timeout: 0,
    whitelist: ['_persist', ...STORED_SLICES],
    transforms: [omitSecrets],
    getStoredState: async () => ({
      ...state,
      _persist: { version: FORMAT_VERSION, rehydrated: false },
    }),
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      setItem: (_key, row: string) => {
        unwrittenRow = row;
        return writeNewestRow().catch(() => {});
      },
    },
  };
  return { config, writeNewestRow };
};
