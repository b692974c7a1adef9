import { getHistory, mergeEntries, type SyncedEntry } from '@muhasabah/core';
import { dequal } from 'dequal';
import type { StoredEntry } from '../diary/storedEntry';
import { separateVersionIds } from '../sync/merge';

/** Keeps every text of either copy that the other has not replaced. */
export const mergeBackupEntry = (
  stored: StoredEntry,
  entry: SyncedEntry,
): StoredEntry => mergeEntries(separateVersionIds(stored, entry), entry);

const getVisibleFields = (entry: SyncedEntry) => [
  entry.favourite,
  getHistory(entry).versions.map(version => version.content),
];

/** Whether the backup's `entry` has a text or a star for `stored`. Neither is deleted. */
export const hasChanges = (stored: StoredEntry, entry: SyncedEntry): boolean =>
  !dequal(
    getVisibleFields(mergeBackupEntry(stored, entry)),
    getVisibleFields(stored),
  );

/**
 * A deleted entry is restored only for its date, which counts toward the streak. Without the ids
 * of the texts that it replaced, it cannot delete a copy that the account still holds.
 */
export const toDateOnlyEntry = (deleted: SyncedEntry): SyncedEntry => ({
  ...deleted,
  replacedVersions: [],
});
