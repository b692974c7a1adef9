import {
  addDays,
  createEntryConverter,
  FileError,
  getImportKey,
  type ImportSource,
  LIMITS,
  type LocalDate,
  readSourceEntry,
  type SyncedEntry,
} from '@muhasabah/core';
import {
  type BatchBuffer,
  createBatchBuffer,
} from '../../utils/files/batchBuffer';
import type { ProgressReporter } from '../../utils/files/progress';
import { type Progress, toBatches } from '../../utils/steps';
import {
  type EntryKey,
  getEntryKey,
  getKeyDate,
  getKeyId,
} from '../diary/keys';
import { toUnsentEntry } from '../diary/storedEntry';
import { getEditTime, updateEntries } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import { type DateRange, extendDateRange } from './dateRange';
import { writeBatches } from './writeBatches';

/** What a file holds that is not imported. The server would refuse `future` and `dayFull`. */
export const OMISSIONS = [
  'present',
  'media',
  'textless',
  'unreadable',
  'future',
  'dayFull',
] as const;
export type Omission = (typeof OMISSIONS)[number];

export interface ImportPlan {
  kind: ImportSource;
  entries: BatchBuffer<SyncedEntry>;
  dates: DateRange | null;
  /** The source entries that arrive as several parts. */
  splitCount: number;
  omissions: Partial<Record<Omission, number>>;
}

/** The ids and dates that the diary will have. Deleted entries count, so they don't come back. */
const createDiaryIndex = (lastDate: LocalDate) => {
  const importKeys = new Set<string>();
  const dayCounts = new Map<LocalDate, number>();
  return {
    addKey: (key: EntryKey) => {
      const date = getKeyDate(key);
      importKeys.add(getImportKey(getKeyId(key)));
      dayCounts.set(date, (dayCounts.get(date) ?? 0) + 1);
    },
    findOmission: ({ id, localDate }: SyncedEntry): Omission | null => {
      if (importKeys.has(getImportKey(id))) {
        return 'present';
      }
      if (localDate > lastDate) {
        return 'future';
      }
      return (dayCounts.get(localDate) ?? 0) >= LIMITS.nightEntries
        ? 'dayFull'
        : null;
    },
  };
};

/** Converts every item of another app's export, and finds those that the diary lacks. */
export const planImport =
  (
    kind: ImportSource,
    items: BatchBuffer<unknown>,
    reportProgress: ProgressReporter,
  ): AsyncThunk<ImportPlan> =>
  async (dispatch, getState) => {
    const { keys } = getState().diary;
    const now = dispatch(getEditTime());
    // The server's date can be a day behind UTC's.
    const index = createDiaryIndex(
      addDays(now.slice(0, 10), LIMITS.futureDays - 1),
    );
    for (const batch of toBatches(keys)) {
      batch.forEach(index.addKey);
      await reportProgress(0);
    }

    const plan: ImportPlan = {
      kind,
      entries: createBatchBuffer(),
      dates: null,
      splitCount: 0,
      omissions: {},
    };
    const countOmission = (omission: Omission, count = 1) => {
      plan.omissions[omission] = (plan.omissions[omission] ?? 0) + count;
    };
    const addPart = (entry: SyncedEntry, partIndex: number) => {
      const omission = index.findOmission(entry);
      if (omission) {
        countOmission(omission);
        return;
      }
      if (keys.length + plan.entries.getItemCount() >= LIMITS.accountEntries) {
        throw new FileError('tooManyEntries');
      }
      index.addKey(getEntryKey(entry));
      plan.entries.addItem(entry);
      plan.dates = extendDateRange(plan.dates, entry.localDate);
      plan.splitCount += partIndex === 1 ? 1 : 0;
    };

    const convertEntry = createEntryConverter(now);
    let doneCount = 0;
    for (const batch of items.consumeBatches()) {
      for (const item of batch) {
        const source = readSourceEntry(kind, item);
        if (source?.body) {
          convertEntry(source).forEach(addPart);
        } else {
          countOmission(source ? 'textless' : 'unreadable');
        }
        if (source?.mediaCount) {
          countOmission('media', source.mediaCount);
        }
        doneCount += 1;
        await reportProgress(doneCount / items.getItemCount());
      }
    }
    return plan;
  };

const addMissingEntries =
  (entries: SyncedEntry[]): AsyncThunk =>
  (dispatch, getState) =>
    dispatch(
      updateEntries(entries.map(getEntryKey), (stored, index) =>
        stored
          ? undefined
          : toUnsentEntry(entries[index]!, getState().account.userId),
      ),
    );

export const importEntries = (
  plan: ImportPlan,
  onProgress: Progress,
): AsyncThunk => writeBatches(plan.entries, addMissingEntries, onProgress);
