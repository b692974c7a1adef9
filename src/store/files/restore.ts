import {
  BackupError,
  MAX_BACKUP_BYTES,
  mergeEntries,
  openBackup,
  readBackupEntry,
  type SyncedEntry,
} from '@muhasabah/core';
import type { PickedFile } from '../../services/files';
import { mapBatches, type Progress } from '../../utils/steps';
import { type EntryKey, getEntryKey, getKeyId } from '../diary/keys';
import { type StoredEntry, toUnsentEntry } from '../diary/storedEntry';
import { refreshStreak, updateEntries } from '../diary/thunks';
import type { AsyncThunk } from '../types';

export interface RestorePlan {
  entries: SyncedEntry[];
  counts: { added: number; updated: number; kept: number };
}

/** A restore never replaces a newer edit, and never deletes. */
const shouldRestore = (entry: SyncedEntry, stored?: StoredEntry) =>
  !stored || (!entry.deleted && entry.updatedAt > stored.updatedAt);

/** Checks the whole file and changes nothing. Rejects with a `BackupError` that names the cause. */
export const planRestore =
  (file: PickedFile, onProgress: Progress): AsyncThunk<RestorePlan> =>
  async (_, getState, { rows }) => {
    if (file.bytes > MAX_BACKUP_BYTES) {
      throw new BackupError('tooLarge');
    }
    const { items, version } = openBackup(await file.read());
    const keysById = new Map<string, EntryKey>(
      getState().diary.keys.map(key => [getKeyId(key), key]),
    );
    const seen = new Set<string>();
    const plan: RestorePlan = {
      entries: [],
      counts: { added: 0, updated: 0, kept: 0 },
    };

    await mapBatches(items, onProgress, async batch => {
      const entries = batch.map(item => readBackupEntry(item, version));
      const present = await rows.read(entries.map(getEntryKey));
      for (const entry of entries) {
        const key = getEntryKey(entry);
        // The app never repeats an id, or moves an entry to another night.
        if (seen.has(entry.id) || (keysById.get(entry.id) ?? key) !== key) {
          throw new BackupError('damaged');
        }
        seen.add(entry.id);
        const stored = present.entries[key];
        const isRestored = shouldRestore(entry, stored);
        if (isRestored) {
          plan.entries.push(entry);
        }
        if (!entry.deleted) {
          const outcome = stored && !stored.deleted ? 'updated' : 'added';
          plan.counts[isRestored ? outcome : 'kept'] += 1;
        }
      }
    });
    return plan;
  };

export const restore =
  ({ entries }: RestorePlan, onProgress: Progress): AsyncThunk =>
  async (dispatch, getState) => {
    await mapBatches(entries, onProgress, batch =>
      dispatch(
        updateEntries(batch.map(getEntryKey), (stored, index) => {
          const entry = batch[index]!;
          return shouldRestore(entry, stored)
            ? toUnsentEntry(
                stored ? mergeEntries(stored, entry) : entry,
                getState().account.userId,
              )
            : undefined;
        }),
      ),
    );
    dispatch(refreshStreak());
  };
