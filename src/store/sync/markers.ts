import { toChunks } from '../../utils/steps';
import { type EntryKey, hasKey } from '../diary/keys';
import { entriesMarked, entriesUnmarked } from '../diary/slice';
import type { AsyncThunk } from '../types';
import type { Run } from './run';

const MARKER_BATCH_SIZE = 500;

/** Queues `keys` for upload. A marker is removed when the server is seen to hold the entry. */
export const markEntries =
  (run: Run, keys: EntryKey[]): AsyncThunk =>
  async (dispatch, getState, { rows }) => {
    for (const batch of toChunks(keys, MARKER_BATCH_SIZE)) {
      await rows.runExclusive(async () => {
        run.ensureCurrent();
        const { pendingKeys } = getState().diary;
        const unmarkedKeys = batch.filter(key => !hasKey(pendingKeys, key));
        await rows.mark(unmarkedKeys);
        run.ensureCurrent();
        dispatch(entriesMarked(unmarkedKeys));
      });
    }
  };

/** Removes the markers of those `keys` that have no readable row, and so nothing to upload. */
export const unmarkUnreadable =
  (run: Run, keys: EntryKey[]): AsyncThunk =>
  (dispatch, _, { rows }) =>
    rows.runExclusive(async () => {
      const { entries } = await rows.read(keys);
      const unreadableKeys = keys.filter(key => !entries[key]);
      run.ensureCurrent();
      await rows.unmark(unreadableKeys);
      dispatch(entriesUnmarked(unreadableKeys));
    });
