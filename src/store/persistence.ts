import {
  entitlementSchema,
  profileSchema,
  streakSchema,
  usageSchema,
} from '@muhasabah/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { getStoredState, type PersistConfig } from 'redux-persist';
import * as v from 'valibot';
import { createQueue } from '../utils/queue';
import { accountSchema } from './account/slice';
import { draftsSchema } from './drafts/slice';
import { reflectionSchema } from './reflection/session';
import type { RootState } from './types';

export const STATE_KEY = 'state';
export const STATE_VERSION = 1;

const storedStateSchema = v.object({
  _persist: v.object({
    version: v.literal(STATE_VERSION),
    rehydrated: v.boolean(),
  }),
  profile: profileSchema,
  account: v.exactOptional(accountSchema),
  entitlement: v.exactOptional(entitlementSchema),
  streak: v.exactOptional(streakSchema),
  usage: v.exactOptional(usageSchema),
  reflection: v.exactOptional(reflectionSchema),
  drafts: v.exactOptional(draftsSchema),
});

/**
 * Reads redux-persist's row before redux-persist starts, and rejects if that fails.
 * Left to read it itself, the library answers a failed read by writing the empty state over it.
 */
export const openStateRow = async (
  storage: AsyncStorage,
  onWrite: (failed: boolean) => void,
) => {
  const found = await getStoredState({ key: STATE_KEY, storage });
  const stored = found && v.parse(storedStateSchema, found);

  const runExclusive = createQueue();
  let unwritten: [key: string, value: string] | null = null;

  // The library swallows write errors, so the newest row is kept until it is truly written.
  const writeNewest = () =>
    runExclusive(async () => {
      const row = unwritten;
      if (!row) {
        return;
      }
      await storage.setItem(...row).catch((error: unknown) => {
        onWrite(true);
        throw error;
      });
      if (unwritten === row) {
        unwritten = null;
      }
      onWrite(false);
    });

  const config: PersistConfig<RootState> = {
    key: STATE_KEY,
    version: STATE_VERSION,
    timeout: 0,
    whitelist: Object.keys(storedStateSchema.entries),
    getStoredState: async () => stored,
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      setItem: (key, value: string) => {
        unwritten = [key, value];
        return writeNewest().catch(() => {});
      },
    },
  };
  return { config, writeNewest };
};
