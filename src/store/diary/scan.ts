import { mapBatches, type Progress } from '../../utils/steps';
import type { AsyncThunk } from '../types';
import { getReadableEntries } from './entryRows';
import type { EntryKey } from './keys';
import type { StoredEntry } from './storedEntry';

export interface Scan<Result> {
  batches: Result[];
  unreadableCount: number;
}

/** Passes over many entries, deleted ones included, without keeping them in memory. */
export const scanEntries =
  <Result>(
    keys: EntryKey[],
    digest: (batch: StoredEntry[]) => Result | Promise<Result>,
    onProgress: Progress,
  ): AsyncThunk<Scan<Result>> =>
  async (_, __, { rows }) => {
    let unreadableCount = 0;
    const batches = await mapBatches(keys, onProgress, async batch => {
      const entries = getReadableEntries(await rows.readEach(batch));
      unreadableCount += batch.length - entries.length;
      return digest(entries);
    });
    return { batches, unreadableCount };
  };
