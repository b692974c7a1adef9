import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createQueue } from '../../utils/queue';
import { type EntryKey, getEntryKey, sortNewestFirst } from './keys';
import {
  decodeEntry,
  encodeEntry,
  isPending,
  type StoredEntry,
} from './storedEntry';

const ENTRY = 'entry:';
// A marker row beside each pending entry lets sync find them without reading the diary.
const PENDING = 'pending:';
// Unsent edits of an account that has left, hidden until it returns.
const heldFor = (ownerId: string | null) => `held:${ownerId}:`;

/** How many of the newest entries are in memory before a screen asks for more. */
export const RECENT_ENTRIES = 10;

/** Null where a row cannot be read. */
export type ReadEntries = Record<EntryKey, StoredEntry | null>;

export interface Diary {
  keys: EntryKey[];
  pendingKeys: EntryKey[];
  loaded: ReadEntries;
}

const keysUnder = (prefix: string, names: string[]): EntryKey[] =>
  names
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length));

const heldName = (entry: StoredEntry) =>
  heldFor(entry.ownerId) + getEntryKey(entry);

export const toEntryRows = (entries: StoredEntry[]): Record<string, string> =>
  Object.fromEntries([
    ...entries.map(entry => [ENTRY + getEntryKey(entry), encodeEntry(entry)]),
    ...entries
      .filter(isPending)
      .map(entry => [PENDING + getEntryKey(entry), '1']),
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

  /** For showing: one bad row doesn't hide the others. */
  const readEach = (keys: EntryKey[]) =>
    read(keys).catch(() => readOneByOne(keys));

  const list = async () => {
    const names = await storage.getAllKeys();
    return {
      keys: sortNewestFirst(keysUnder(ENTRY, names)),
      pendingKeys: sortNewestFirst(keysUnder(PENDING, names)),
    };
  };

  return {
    /** Whatever reads and then writes runs in here, so that two changes never cross. */
    runExclusive: createQueue(),
    read,
    readEach,
    list,

    open: async (): Promise<Diary> => {
      const listing = await list();
      return {
        ...listing,
        loaded: await readEach(listing.keys.slice(0, RECENT_ENTRIES)),
      };
    },

    /** An entry and its marker are written in one transaction. */
    write: (entries: StoredEntry[]) => storage.setMany(toEntryRows(entries)),
    unmark: (keys: EntryKey[]) =>
      storage.removeMany(keys.map(key => PENDING + key)),
    remove: (keys: EntryKey[]) =>
      storage.removeMany(keys.flatMap(key => [ENTRY + key, PENDING + key])),

    hold: (entries: StoredEntry[]) =>
      storage.setMany(
        Object.fromEntries(
          entries.map(entry => [heldName(entry), encodeEntry(entry)]),
        ),
      ),
    listHeld: async (ownerId: string) =>
      keysUnder(heldFor(ownerId), await storage.getAllKeys()),
    readHeld: (ownerId: string, keys: EntryKey[]) =>
      read(keys, heldFor(ownerId)),
    release: (entries: StoredEntry[]) =>
      storage.removeMany(entries.map(heldName)),
  };
};

export type EntryRows = ReturnType<typeof createEntryRows>;

export const getReadableEntries = (found: ReadEntries): StoredEntry[] =>
  Object.values(found).filter(entry => entry !== null);
