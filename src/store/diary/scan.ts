import { mapBatches, type Progress } from '../../utils/steps';
import type { AsyncThunk } from '../types';
import { getReadableEntries } from './entryRows';
import type { EntryKey } from './keys';
import { damagedRowsFound } from './slice';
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
  async (dispatch, _, { rows }) => {
    let unreadableCount = 0;
    const batches = await mapBatches(keys, onProgress, async batch => {
      const result = await rows.readEach(batch);
      if (result.damagedKeys.length > 0) {
        unreadableCount += result.damagedKeys.length;
        dispatch(damagedRowsFound(result.damagedKeys));
      }
      return digest(getReadableEntries(result));
    });
    return { batches, unreadableCount };
  };
