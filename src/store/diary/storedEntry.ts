import {
  addInitialHistory,
  type Entry,
  FORMAT_VERSION,
  getContent,
  getInitialVersionId,
  getMetadata,
  migrateEntry,
  type SyncedEntry,
  syncedEntrySchema,
} from '@muhasabah/core';
import * as v from 'valibot';

export const storedEntrySchema = v.object({
  ...syncedEntrySchema.entries,
  ownerId: v.nullable(v.string()),
  syncState: v.picklist(['local', 'synced', 'pending']),
});
export type StoredEntry = v.InferOutput<typeof storedEntrySchema>;

interface Format1SyncFields {
  updatedAt: string;
  baseUpdatedAt: string | null;
  dismissedVersions: string[];
}

// Format 1 named the version that an unsent edit replaces by its time.
const migrateSyncFields = ({
  baseUpdatedAt,
  dismissedVersions,
  ...entry
}: Format1SyncFields) => ({
  ...entry,
  replacedVersions:
    baseUpdatedAt && baseUpdatedAt !== entry.updatedAt
      ? [...dismissedVersions, getInitialVersionId(baseUpdatedAt)]
      : dismissedVersions,
});

export const encodeEntry = (entry: StoredEntry): string =>
  JSON.stringify({ version: FORMAT_VERSION, entry });

/** Parses and migrates `row` without validation. Throws on malformed JSON or an unknown version. */
export const parseEntryRow = (row: string): unknown => {
  const { version, entry } = JSON.parse(row);
  if (version === FORMAT_VERSION) {
    return entry;
  }
  if (version !== 1) {
    throw new Error(`Unknown entry row version: ${version}`);
  }
  return migrateEntry(migrateSyncFields(entry), version);
};

/** Returns undefined for a damaged row. */
export const decodeEntry = (row: string): StoredEntry | undefined => {
  try {
    return v.parse(storedEntrySchema, parseEntryRow(row));
  } catch {
    return undefined;
  }
};

export const toLocalEntry = (entry: Entry): StoredEntry => ({
  ...addInitialHistory(entry),
  ownerId: null,
  syncState: 'local',
});

export const toUnsentEntry = (
  entry: SyncedEntry,
  ownerId: string | null,
): StoredEntry => ({
  ...entry,
  ownerId,
  syncState: ownerId ? 'pending' : 'local',
});

export const toSyncedEntry = (
  entry: SyncedEntry,
  ownerId: string,
): StoredEntry => ({
  ...entry,
  ownerId,
  syncState: 'synced',
});

/** Removes the fields that only this phone stores. */
export const omitPhoneFields = (entry: SyncedEntry): SyncedEntry => ({
  ...getMetadata(entry),
  ...getContent(entry),
  otherVersions: entry.otherVersions,
});

export const isLive = (entry: Entry): boolean => !entry.deleted;

export const isPending = (entry: StoredEntry): boolean =>
  entry.syncState === 'pending';
