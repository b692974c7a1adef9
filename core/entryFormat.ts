import type { Deed, Entry, EntryContent, SyncedEntry } from './entry';

/** The version of the phone's rows, the database's entries and backups. */
export const FORMAT_VERSION = 2;

// Derived from the time, so every copy of a format 1 entry migrates to the same id.
export const getInitialVersionId = (updatedAt: string): string => {
  const time = Math.abs(Date.parse(updatedAt));
  return `00000000-0000-8000-8000-${time.toString(16).padStart(12, '0')}`;
};

/** Adds the history fields that `entry` lacks. */
export const addInitialHistory = (entry: Entry): SyncedEntry => ({
  versionId: getInitialVersionId(entry.updatedAt),
  replacedVersions: [],
  favouriteUpdatedAt: null,
  deviceCopy: false,
  otherVersions: [],
  ...entry,
});

const addPractices = <Content extends EntryContent>(content: Content) => ({
  ...content,
  deeds: content.deeds.map((deed): Deed => ({ ...deed, practice: null })),
});

const migrateFromFormat1 = (entry: SyncedEntry): SyncedEntry => ({
  ...addInitialHistory(addPractices(entry)),
  favourite: false,
  imported: false,
  otherVersions: entry.otherVersions.map(addPractices),
});

/** The step at index `n` converts format `n + 1` to the next. */
const MIGRATIONS = [migrateFromFormat1];

/**
 * Converts an entry stored at `formatVersion` to the current format, and keeps unknown fields.
 * It does not validate, and throws a TypeError on some malformed input.
 */
export const migrateEntry = (entry: unknown, formatVersion: number): unknown =>
  MIGRATIONS.slice(formatVersion - 1).reduce(
    (migrated, migrate) => migrate(migrated),
    entry as SyncedEntry,
  );
