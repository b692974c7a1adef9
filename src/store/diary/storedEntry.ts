import {
  type Entry,
  idSchema,
  instantSchema,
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

export const asLocalEntry = (entry: Entry): StoredEntry => ({
  ...entry,
  deviceCopy: false,
  otherVersions: [],
  ownerId: null,
  syncState: 'local',
  baseUpdatedAt: null,
  dismissedVersions: [],
});

/** Of a night's entries, the one that counts: never their sum. */
export const mainEntryOf = <Candidate extends { deviceCopy: boolean }>(
  entries: readonly Candidate[],
): Candidate | undefined =>
  entries.find(entry => !entry.deviceCopy) ?? entries[0];
