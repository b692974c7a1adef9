import type { BatchBuffer } from '../../utils/files/batchBuffer';
import { createProgressReporter } from '../../utils/files/progress';
import type { Progress } from '../../utils/steps';
import { refreshStreak } from '../streakReplay';
import type { AsyncThunk } from '../types';

/** Stops if the user signs out meanwhile, so that the rest cannot reach another person's diary. */
export const writeBatches =
  <Item>(
    items: BatchBuffer<Item>,
    writeBatch: (batch: Item[]) => AsyncThunk,
    onProgress: Progress,
  ): AsyncThunk =>
  async (dispatch, getState) => {
    const { userId } = getState().account;
    const reportProgress = createProgressReporter(onProgress);
    let doneCount = 0;
    for (const batch of items.readBatches()) {
      await dispatch(writeBatch(batch));
      doneCount += batch.length;
      await reportProgress(doneCount / items.getItemCount());
      if (userId && userId !== getState().account.userId) {
        throw new Error('The account changed during a restore or an import');
      }
    }
    dispatch(refreshStreak());
  };
