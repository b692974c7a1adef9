import {
  type BackupHeader,
  FileError,
  getPreferences,
  mergeObservances,
  type Observance,
  type Preferences,
  readBackupEntry,
  type SyncedEntry,
} from '@muhasabah/core';
import { dequal } from 'dequal';
import {
  type BatchBuffer,
  createBatchBuffer,
} from '../../utils/files/batchBuffer';
import type { ProgressReporter } from '../../utils/files/progress';
import { toBatches } from '../../utils/steps';
import type { ReadResult } from '../diary/entryRows';
import { getEntryKey, getKeyDate, getKeyId } from '../diary/keys';
import type { AsyncThunk, RootState } from '../types';
import { type DateRange, extendDateRange } from './dateRange';
import { hasChanges, toDateOnlyEntry } from './restoreRules';

/** What a backup's entry means for the diary. `deleted` and `damaged` describe the phone's copy. */
type Outcome = 'added' | 'updated' | 'unchanged' | 'deleted' | 'damaged';

export interface RestoreStep {
  outcome: Outcome;
  entry: SyncedEntry;
}

export interface RestorePlan {
  kind: 'backup';
  steps: BatchBuffer<RestoreStep>;
  /** These and `dates` leave out the backup's deleted entries. */
  counts: Record<Outcome, number>;
  dates: DateRange | null;
  /** Each is null if it would change nothing. */
  preferences: Preferences | null;
  observance: Observance | null;
}

const getOutcome = (entry: SyncedEntry, rows: ReadResult): Outcome => {
  const key = getEntryKey(entry);
  const stored = rows.entries[key];
  const isDamaged = rows.damagedKeys.includes(key);
  if (!stored && !isDamaged) {
    return 'added';
  }
  if (entry.deleted) {
    return 'unchanged';
  }
  if (!stored) {
    return 'damaged';
  }
  if (stored.deleted) {
    return 'deleted';
  }
  return hasChanges(stored, entry) ? 'updated' : 'unchanged';
};

const findNewPreferences = (
  { preferences }: BackupHeader,
  { profile }: RootState,
) => {
  if (!preferences) {
    return null;
  }
  const restored = {
    ...preferences,
    displayName: preferences.displayName || profile.displayName,
  };
  return dequal(restored, getPreferences(profile)) ? null : restored;
};

const findNewObservance = ({ observance }: BackupHeader, state: RootState) => {
  if (!observance) {
    return null;
  }
  // An entry's make-up fast is indexed when the entry is written. The backup's may be out of date.
  const restored = {
    ...observance,
    makeUpFasts: observance.makeUpFasts.filter(
      ({ source }) => source === 'manual',
    ),
  };
  const merged = mergeObservances(state.observance, restored);
  return dequal(merged, state.observance) ? null : restored;
};

/** Validates every item of a backup, and compares it with the diary. */
export const planRestore =
  (
    header: BackupHeader,
    items: BatchBuffer<unknown>,
    reportProgress: ProgressReporter,
  ): AsyncThunk<RestorePlan> =>
  async (_, getState, { rows }) => {
    const plan: RestorePlan = {
      kind: 'backup',
      steps: createBatchBuffer(),
      counts: { added: 0, updated: 0, unchanged: 0, deleted: 0, damaged: 0 },
      dates: null,
      preferences: findNewPreferences(header, getState()),
      observance: findNewObservance(header, getState()),
    };

    const storedDates = new Map<string, string>();
    for (const keys of toBatches(getState().diary.keys)) {
      keys.forEach(key => storedDates.set(getKeyId(key), getKeyDate(key)));
      await reportProgress(0);
    }

    const seenIds = new Set<string>();
    for (const batch of items.consumeBatches()) {
      const entries = batch.map(item => readBackupEntry(item, header.version));
      const storedRows = await rows.read(entries.map(getEntryKey));
      for (const entry of entries) {
        const { id, localDate, deleted } = entry;
        // The app never repeats an id, or moves an entry to another night.
        if (
          seenIds.has(id) ||
          (storedDates.get(id) ?? localDate) !== localDate
        ) {
          throw new FileError('damaged');
        }
        seenIds.add(id);
        const outcome = getOutcome(entry, storedRows);
        if (outcome !== 'unchanged') {
          plan.steps.addItem({
            outcome,
            entry: deleted ? toDateOnlyEntry(entry) : entry,
          });
        }
        if (!deleted) {
          plan.counts[outcome] += 1;
          plan.dates = extendDateRange(plan.dates, localDate);
        }
      }
      await reportProgress(seenIds.size / items.getItemCount());
    }
    return plan;
  };
