import {
  type Entry,
  idSchema,
  instantSchema,
  type SyncedEntry,
  syncedEntrySchema,
} from '@muhasabah/core';
import * as v from 'valibot';

const ENTRY_VERSION = 1;

const storedEntrySchema = v.object({
  ...syncedEntrySchema.entries,
  ownerId: v.nullable(v.string()),
  syncState: v.picklist(['local', 'synced', 'pending']),
  /** The server's version that this one was edited from. */
  baseUpdatedAt: v.nullable(instantSchema),
  dismissedVersions: v.array(idSchema),
});
export type StoredEntry = v.InferOutput<typeof storedEntrySchema>;

const rowSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(ENTRY_VERSION), entry: storedEntrySchema }),
);

export const encodeEntry = (entry: StoredEntry): string =>
  JSON.stringify({ version: ENTRY_VERSION, entry });

export const decodeEntry = (row: unknown): StoredEntry | null => {
  const result = v.safeParse(rowSchema, row);
  return result.success ? result.output.entry : null;
};

export const toLocalEntry = (entry: Entry): StoredEntry => ({
  deviceCopy: false,
  otherVersions: [],
  ...entry,
  ownerId: null,
  syncState: 'local',
  baseUpdatedAt: null,
  dismissedVersions: [],
});

export const toUnsentEntry = (
  entry: StoredEntry,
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
  baseUpdatedAt: entry.updatedAt,
  dismissedVersions: [],
});

export const isLive = (entry: Entry): boolean => !entry.deleted;

export const isPending = (entry: StoredEntry): boolean =>
  entry.syncState === 'pending';

export const withoutVersion = (
  entry: StoredEntry,
  versionId?: string,
): StoredEntry =>
  versionId && entry.otherVersions.some(({ id }) => id === versionId)
    ? {
        ...entry,
        otherVersions: entry.otherVersions.filter(({ id }) => id !== versionId),
        dismissedVersions: [...entry.dismissedVersions, versionId],
      }
    : entry;

/** Of a night's entries, the one that counts: never their sum. */
export const findMainEntry = <Candidate extends { deviceCopy: boolean }>(
  entries: readonly Candidate[],
): Candidate | undefined =>
  entries.find(entry => !entry.deviceCopy) ?? entries[0];
