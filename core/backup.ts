import * as v from 'valibot';
import { type SyncedEntry, syncedEntrySchema } from './entry';
import { FORMAT_VERSION, migrateEntry } from './entryFormat';

const FORMAT = 'muhasabah-diary-backup';

export const MAX_BACKUP_BYTES = 100_000_000;

export type BackupProblem = 'tooLarge' | 'foreign' | 'damaged' | 'newer';

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
  }
}

/** The file's text in pieces, from batches of entries that are already JSON. One entry a line. */
export const backupParts = (batches: string[][]): string[] => [
  `{"format":"${FORMAT}","version":${FORMAT_VERSION},"entries":[\n`,
  ...batches
    .filter(batch => batch.length > 0)
    .map((batch, index) => (index ? ',\n' : '') + batch.join(',\n')),
  '\n]}\n',
];

const oursSchema = v.pipe(
  v.string(),
  // Trimming also drops a byte order mark.
  v.trim(),
  v.parseJson(),
  v.looseObject({ format: v.literal(FORMAT), version: v.number() }),
);

/** Checks the file as a whole. Its entries are then checked in batches, by `readBackupEntry`. */
export const openBackup = (text: string) => {
  const file = v.safeParse(oursSchema, text);
  if (!file.success) {
    throw new BackupError(text.includes(FORMAT) ? 'damaged' : 'foreign');
  }
  const { version, entries } = file.output;
  if (version > FORMAT_VERSION) {
    throw new BackupError('newer');
  }
  if (version < 1 || !Array.isArray(entries)) {
    throw new BackupError('damaged');
  }
  return { version, items: entries as unknown[] };
};

export const readBackupEntry = (
  item: unknown,
  version: number,
): SyncedEntry => {
  try {
    return v.parse(syncedEntrySchema, migrateEntry(item, version));
  } catch {
    throw new BackupError('damaged');
  }
};
