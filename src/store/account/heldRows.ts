import { FORMAT_VERSION, observanceSchema } from '@muhasabah/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { DAMAGED_PREFIX, getKeysUnder } from '../diary/entryRows';
import { type EntryKey, getEntryKey } from '../diary/keys';
import {
  decodeEntry,
  encodeEntry,
  type StoredEntry,
} from '../diary/storedEntry';
import { draftsSchema } from '../drafts/slice';
import { reflectionSchema } from '../reflection/session';

const STATE_PREFIX = 'held-state:';
const getEntryPrefix = (userId: string | null) => `held:${userId}:`;

const heldStateSchema = v.object({
  userId: v.string(),
  identityHash: v.nullable(v.string()),
  keyId: v.nullable(v.string()),
  drafts: draftsSchema,
  reflection: reflectionSchema,
  observance: observanceSchema,
});
export type HeldState = v.InferOutput<typeof heldStateSchema>;

const stateRowSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), state: heldStateSchema }),
);

/** What a signed-out account has only on this phone. It is hidden until that account returns. */
export const createHeldRows = (storage: AsyncStorage) => ({
  writeEntries: (entries: StoredEntry[]) =>
    storage.setMany(
      Object.fromEntries(
        entries.map(entry => [
          getEntryPrefix(entry.ownerId) + getEntryKey(entry),
          encodeEntry(entry),
        ]),
      ),
    ),
  listKeys: async (userId: string) =>
    getKeysUnder(getEntryPrefix(userId), await storage.getAllKeys()),
  readEntries: async (userId: string, keys: EntryKey[]) => {
    const rows = await storage.getMany(
      keys.map(key => getEntryPrefix(userId) + key),
    );
    return Object.values(rows).flatMap(row => decodeEntry(row ?? '') ?? []);
  },
  removeEntries: (userId: string, keys: EntryKey[]) =>
    storage.removeMany(keys.map(key => getEntryPrefix(userId) + key)),

  writeState: (state: HeldState) =>
    storage.setItem(
      STATE_PREFIX + state.userId,
      JSON.stringify({ version: FORMAT_VERSION, state }),
    ),
  readStates: async (): Promise<HeldState[]> => {
    const names = await storage.getAllKeys();
    const rows = await storage.getMany(
      names.filter(name => name.startsWith(STATE_PREFIX)),
    );
    return Object.values(rows)
      .map(row => v.safeParse(stateRowSchema, row))
      .flatMap(result => (result.success ? result.output.state : []));
  },
  removeState: (userId: string) => storage.removeItem(STATE_PREFIX + userId),

  /** Also erases the copies of damaged rows, whose owner is unknown. */
  eraseAll: async (userId: string) => {
    const prefixes = [
      getEntryPrefix(userId),
      STATE_PREFIX + userId,
      DAMAGED_PREFIX,
    ];
    const names = await storage.getAllKeys();
    await storage.removeMany(
      names.filter(name => prefixes.some(prefix => name.startsWith(prefix))),
    );
  },
});

export type HeldRows = ReturnType<typeof createHeldRows>;
