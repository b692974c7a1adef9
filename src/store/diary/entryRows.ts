import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createQueue } from '../../utils/queue';
import { type EntryKey, keyOf, newestFirst } from './keys';
import { decodeEntry, encodeEntry, type StoredEntry } from './storedEntry';

const ENTRY = 'entry:';
// A marker row beside each pending entry lets sync find them without reading the diary.
const PENDING = 'pending:';

export interface Listing {
  keys: EntryKey[];
  pendingKeys: EntryKey[];
}

/** Null where a row cannot be read. */
export type ReadEntries = Record<EntryKey, StoredEntry | null>;

const isPending = (entry: StoredEntry) => entry.syncState === 'pending';

const keysUnder = (prefix: string, names: string[]): EntryKey[] =>
  names
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length));

export const rowsOf = (entries: StoredEntry[]): Record<string, string> =>
  Object.fromEntries([
    ...entries.map(entry => [ENTRY + keyOf(entry), encodeEntry(entry)]),
    ...entries.filter(isPending).map(entry => [PENDING + keyOf(entry), '1']),
  ]);

/** One row per entry, because Android cannot read back a row of more than about 2 MB. */
export const createEntryRows = (storage: AsyncStorage) => {
  /** Rejects when the disk fails, and leaves out keys that have no row. */
  const read = async (
    keys: EntryKey[],
    prefix = ENTRY,
  ): Promise<ReadEntries> => {
    const rows = await storage.getMany(keys.map(key => prefix + key));
    return Object.fromEntries(
      keys
        .filter(key => typeof rows[prefix + key] === 'string')
        .map(key => [key, decodeEntry(rows[prefix + key])]),
    );
  };

  const readOneByOne = async (keys: EntryKey[]): Promise<ReadEntries> =>
    Object.assign(
      {},
      ...(await Promise.all(
        keys.map(key => read([key]).catch(() => ({ [key]: null }))),
      )),
    );

  return {
    /** Whatever reads and then writes runs in here, so that two changes never cross. */
    inTurn: createQueue(),

    read,

    /** For showing: one bad row doesn't hide the others. */
    readWhatOpens: (keys: EntryKey[]) =>
      read(keys).catch(() => readOneByOne(keys)),

    list: async (): Promise<Listing> => {
      const names = await storage.getAllKeys();
      return {
        keys: newestFirst(keysUnder(ENTRY, names)),
        pendingKeys: keysUnder(PENDING, names),
      };
    },

    write: (entries: StoredEntry[]) => storage.setMany(rowsOf(entries)),
  };
};

export type EntryRows = ReturnType<typeof createEntryRows>;
