import * as v from 'valibot';
import { type SyncedEntry, syncedEntrySchema } from './entry';
import { FORMAT_VERSION, migrateEntry } from './entryFormat';
import { FileError } from './import/problems';
import { type Observance, observanceSchema } from './observance';
import { type Preferences, preferencesSchema } from './profile';

export const BACKUP_FORMAT = 'muhasabah-diary-backup';

const headerSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  // Version 1 has neither.
  preferences: v.optional(preferencesSchema),
  observance: v.optional(observanceSchema),
});
export type BackupHeader = v.InferOutput<typeof headerSchema>;

/** A backup is this text, then its entries as JSON with commas between them, then `BACKUP_END`. */
export const formatBackupStart = (
  preferences: Preferences,
  observance: Observance,
): string =>
  `{"format":"${BACKUP_FORMAT}","version":${FORMAT_VERSION},` +
  `"preferences":${JSON.stringify(preferences)},` +
  `"observance":${JSON.stringify(observance)},"entries":[`;

export const BACKUP_END = '\n]}\n';

/** Validates the top-level `fields` of a backup. `readBackupEntry` validates each entry. */
export const readBackupHeader = (
  fields: Record<string, unknown>,
): BackupHeader => {
  if (typeof fields.version === 'number' && fields.version > FORMAT_VERSION) {
    throw new FileError('newer');
  }
  const header = v.safeParse(headerSchema, fields);
  if (!header.success) {
    throw new FileError('damaged');
  }
  return header.output;
};

export const readBackupEntry = (
  item: unknown,
  version: number,
): SyncedEntry => {
  try {
    return v.parse(syncedEntrySchema, migrateEntry(item, version), {
      abortEarly: true,
    });
  } catch {
    throw new FileError('damaged');
  }
};
