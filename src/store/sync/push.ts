import {
  type EntryWrite,
  type ErrorReason,
  getPreferences,
  LIMITS,
  type Merge,
  type Merged,
  type SyncConditions,
} from '@muhasabah/core';
import type { Api } from '../../api';
import { ApiError, type Failure } from '../../api/http';
import { createYielder, toBatches, toChunks } from '../../utils/steps';
import { cursorAdvanced, preferencesSynced } from '../account/slice';
import { getReadableEntries } from '../diary/entryRows';
import { type EntryKey, getEntryKey } from '../diary/keys';
import { damagedRowsFound } from '../diary/slice';
import type { AsyncThunk } from '../types';
import { correctFutureTimes, moveFutureEntry } from './clockRepair';
import { encodePreferences, encodeWrite } from './codec';
import { unmarkUnreadable } from './markers';
import { selectHasUnsentPreferences } from './preferences';
import { receiveEntries } from './receive';
import { type Run, saveCheckpoint } from './run';

/** Why the server rejected an entry. */
export type Rejection = ErrorReason | 'unknown';

const REJECTIONS: Failure[] = ['invalid_request', 'too_large'];

const sendMerge = async (
  api: Api,
  merge: Merge,
  conditions: SyncConditions,
): Promise<Omit<Merged, 'existingDates'>> => {
  if (merge.entries.length !== 1 || merge.preferences) {
    return api.entries.mergeEntries(merge, conditions);
  }
  const { entry, ...receipt } = await api.entries.putEntry(
    merge.entries[0]!,
    conditions,
  );
  return { ...receipt, entries: [entry] };
};

/** Sends `writes` and any unsent preferences in one request. */
const uploadBatch =
  (run: Run, writes: EntryWrite[]): AsyncThunk =>
  async (dispatch, getState, { api }) => {
    run.ensureCurrent();
    const state = getState();
    const preferences = selectHasUnsentPreferences(state)
      ? getPreferences(state.profile)
      : undefined;
    if (writes.length === 0 && !preferences) {
      return;
    }
    const response = await sendMerge(
      api,
      {
        entries: writes,
        preferences: preferences && encodePreferences(preferences, run.key),
      },
      { checkpoint: state.account.checkpoint ?? undefined, keyId: run.key?.id },
    );

    await dispatch(saveCheckpoint(run, response.checkpoint));
    await dispatch(receiveEntries(run, response.entries));
    run.ensureCurrent();
    if (preferences && response.preferences) {
      const { updatedAt } = response.preferences;
      dispatch(
        preferencesSynced({
          content: preferences,
          updatedAt,
          isOnServer: true,
        }),
      );
    }
    if (response.previousCursor === getState().account.cursor) {
      dispatch(cursorAdvanced(response.cursor));
    }
  };

/** Bisects a rejected batch, so that one rejected entry blocks no other. */
const uploadWrites =
  (run: Run, writes: EntryWrite[]): AsyncThunk<Rejection[]> =>
  async dispatch => {
    const rejections: Rejection[] = [];
    const queue = [writes];
    for (let batch = queue.shift(); batch; batch = queue.shift()) {
      try {
        await dispatch(uploadBatch(run, batch));
      } catch (error) {
        if (!(
          error instanceof ApiError && REJECTIONS.includes(error.failure)
        )) {
          throw error;
        }
        if (batch.length > 1) {
          queue.push(...toChunks(batch, Math.ceil(batch.length / 2)));
          continue;
        }
        rejections.push(error.reason ?? 'unknown');
        if (error.reason === 'future_date') {
          await dispatch(moveFutureEntry(run, getEntryKey(batch[0]!)));
        }
      }
    }
    return rejections;
  };

const readWrites =
  (run: Run, keys: EntryKey[]): AsyncThunk<EntryWrite[]> =>
  async (dispatch, _, { rows }) => {
    const writes: EntryWrite[] = [];
    for (const batch of toBatches(keys)) {
      const result = await rows.read(batch);
      run.ensureCurrent();
      const entries = getReadableEntries(result);
      const ownEntries = await dispatch(
        correctFutureTimes(
          entries.filter(({ ownerId }) => ownerId === run.userId),
        ),
      );
      const yieldIfDue = createYielder();
      for (const entry of ownEntries) {
        writes.push(encodeWrite(entry, run.key));
        await yieldIfDue();
      }
      run.ensureCurrent();
      if (entries.length < batch.length) {
        dispatch(damagedRowsFound(result.damagedKeys));
        await dispatch(unmarkUnreadable(run, batch));
      }
    }
    return writes;
  };

/** Sends every pending entry and the preferences, one request at a time. */
export const pushChanges =
  (run: Run): AsyncThunk<Rejection[]> =>
  async (dispatch, getState) => {
    const rejections: Rejection[] = [];
    for (const keys of toChunks(
      getState().diary.pendingKeys,
      LIMITS.mergeEntries,
    )) {
      const writes = await dispatch(readWrites(run, keys));
      rejections.push(...(await dispatch(uploadWrites(run, writes))));
    }
    await dispatch(uploadBatch(run, []));
    return rejections;
  };
