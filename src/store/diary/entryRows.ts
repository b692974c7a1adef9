import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createQueue } from '../../utils/queue';
import { type EntryKey, getEntryKey, sortNewestFirst } from './keys';
import {
  decodeEntry,
  encodeEntry,
  isPending,
  type StoredEntry,
} from './storedEntry';

export const ENTRY_PREFIX = 'entry:';
// A marker row beside each entry to upload lets sync find them without reading the diary.
const PENDING_PREFIX = 'pending:';
/** A row that failed validation, kept as it was. */
export const DAMAGED_PREFIX = 'damaged:';

/** How many of the newest entries are in memory before a screen asks for more. */
export const RECENT_ENTRIES = 10;

/** A requested key that is in neither field has no row. */
export interface ReadResult {
  entries: Record<EntryKey, StoredEntry>;
  damagedKeys: EntryKey[];
}

export interface Diary {
  keys: EntryKey[];
  pendingKeys: EntryKey[];
  loaded: Record<EntryKey, StoredEntry>;
  /** The unreadable rows found since launch. */
  damagedKeys: EntryKey[];
}

export const getKeysUnder = (prefix: string, names: string[]): string[] =>
  names
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length));

const toMarkerRows = (keys: EntryKey[]) =>
  Object.fromEntries(keys.map(key => [PENDING_PREFIX + key, '1']));

export const toEntryRows = (
  entries: StoredEntry[],
): Record<string, string> => ({
  ...Object.fromEntries(
    entries.map(entry => [
      ENTRY_PREFIX + getEntryKey(entry),
      encodeEntry(entry),
    ]),
  ),
  ...toMarkerRows(entries.filter(isPending).map(getEntryKey)),
});

/** One row per entry, because Android cannot read back a row of more than about 2 MB. */
export const createEntryRows = (storage: AsyncStorage) => {
  /** The undecoded rows, in the order of `keys`. Null where a key has no row. */
  const readRaw = async (keys: EntryKey[]): Promise<(string | null)[]> => {
    const rows = await storage.getMany(keys.map(key => ENTRY_PREFIX + key));
    return keys.map(key => rows[ENTRY_PREFIX + key] ?? null);
  };

  /** Rejects when the disk fails. */
  const read = async (keys: EntryKey[]): Promise<ReadResult> => {
    const result: ReadResult = { entries: {}, damagedKeys: [] };
    const rows = await readRaw(keys);
    rows.forEach((row, index) => {
      const entry = row === null ? undefined : decodeEntry(row);
      const key = keys[index]!;
      if (entry && getEntryKey(entry) === key) {
        result.entries[key] = entry;
      } else if (row !== null) {
        result.damagedKeys.push(key);
      }
    });
    return result;
  };

  const readSeparately = async (keys: EntryKey[]): Promise<ReadResult> => {
    const results = await Promise.all(
      keys.map(key =>
        read([key]).catch(() => ({ entries: {}, damagedKeys: [key] })),
      ),
    );
    return {
      entries: Object.assign({}, ...results.map(result => result.entries)),
      damagedKeys: results.flatMap(result => result.damagedKeys),
    };
  };

  /** Never rejects: a row that the disk refuses counts as damaged, and hides no other. */
  const readEach = (keys: EntryKey[]) =>
    read(keys).catch(() => readSeparately(keys));

  const listKeys = async () => {
    const names = await storage.getAllKeys();
    return {
      keys: sortNewestFirst(getKeysUnder(ENTRY_PREFIX, names)),
      pendingKeys: sortNewestFirst(getKeysUnder(PENDING_PREFIX, names)),
    };
  };

  return {
    /** Every read-modify-write runs in here, so that two changes never interleave. */
    runExclusive: createQueue(),
    readRaw,
    read,
    readEach,
    listKeys,

    open: async (): Promise<Diary> => {
      const listing = await listKeys();
      const { entries, damagedKeys } = await readEach(
        listing.keys.slice(0, RECENT_ENTRIES),
      );
      return { ...listing, loaded: entries, damagedKeys };
    },

    /** An entry and its marker are written in one transaction. */
    write: (entries: StoredEntry[]) => storage.setMany(toEntryRows(entries)),
    mark: (keys: EntryKey[]) => storage.setMany(toMarkerRows(keys)),
    unmark: (keys: EntryKey[]) =>
      storage.removeMany(keys.map(key => PENDING_PREFIX + key)),
    remove: (keys: EntryKey[]) =>
      storage.removeMany(
        keys.flatMap(key => [ENTRY_PREFIX + key, PENDING_PREFIX + key]),
      ),

    /** Call before a damaged row is overwritten or removed. */
    copyDamagedRows: async (keys: EntryKey[]) => {
      for (const key of keys) {
        const [row] = await readRaw([key]);
        await storage.setItem(DAMAGED_PREFIX + key, row ?? '');
      }
    },
  };
};

export type EntryRows = ReturnType<typeof createEntryRows>;

export const getReadableEntries = ({ entries }: ReadResult): StoredEntry[] =>
  Object.values(entries);
