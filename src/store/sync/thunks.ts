import { getFailure } from '../../api/http';
import { finishOwnerMigration } from '../account/ownerMigration';
import {
  rescanFinished,
  rescanRequested,
  tokenRevoked,
} from '../account/slice';
import { countAccountSessions } from '../diary/sessions';
import type { AsyncThunk } from '../types';
import { markEntries } from './markers';
import { pullChanges, repairDamagedRows } from './pull';
import { pushChanges, type Rejection } from './push';
import { createRun } from './run';
import { syncEnded, syncStarted } from './slice';

const revokeEndedTokens =
  (): AsyncThunk =>
  async (dispatch, getState, { api }) => {
    for (const token of getState().account.endedTokens) {
      await api.auth.signOut(token).catch((error: unknown) => {
        if (getFailure(error) !== 'unauthorized') {
          throw error;
        }
      });
      dispatch(tokenRevoked(token));
    }
  };

// The pull comes first: it measures the clock, and reveals a key before any plain text is sent.
const runPass = (): AsyncThunk<Rejection[]> => async (dispatch, getState) => {
  const run = dispatch(createRun());
  await dispatch(finishOwnerMigration());
  await dispatch(revokeEndedTokens());
  if (!run) {
    return [];
  }
  // Without a checkpoint, no entry is known to be on the server until the pull shows it there.
  if (!getState().account.checkpoint) {
    await dispatch(markEntries(run, getState().diary.keys));
    run.ensureCurrent();
    dispatch(rescanRequested());
  }
  await dispatch(pullChanges(run));
  await dispatch(countAccountSessions());
  const rejections = await dispatch(pushChanges(run));
  await dispatch(repairDamagedRows(run));
  run.ensureCurrent();
  dispatch(rescanFinished());
  return rejections;
};

/** Repeats the pass once if the server's history or key is not what the phone assumed. */
const runPassWithRecovery = (): AsyncThunk<Rejection[]> => async dispatch => {
  try {
    return await dispatch(runPass());
  } catch (error) {
    const failure = getFailure(error);
    if (failure !== 'history_changed' && failure !== 'key_mismatch') {
      throw error;
    }
    dispatch(rescanRequested());
    return dispatch(runPass());
  }
};

/** Starts after any pass under way. Never rejects: false means that something is left to do. */
export const syncDiary =
  (): AsyncThunk<boolean> =>
  (dispatch, _, { scheduleSync }) =>
    scheduleSync(async () => {
      dispatch(syncStarted());
      const [problem = null] = await dispatch(runPassWithRecovery()).catch(
        () => ['unknown' as const],
      );
      dispatch(syncEnded(problem));
      return problem === null;
    });
