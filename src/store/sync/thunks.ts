import { finishHandover } from '../account/handover';
import type { AsyncThunk } from '../types';
import { pull } from './pull';
import { push } from './push';
import { syncStatusChanged } from './slice';

const runOnce = (): AsyncThunk<boolean> => async (dispatch, getState) => {
  const { token, userId } = getState().account;
  await dispatch(finishHandover());
  if (!token || !userId) {
    return true;
  }
  const ensureCurrent = () => {
    if (getState().account.token !== token) {
      throw new Error('The sign-in has ended');
    }
  };
  const run = { token, userId, ensureCurrent };
  dispatch(syncStatusChanged('syncing'));
  const isAllTaken = await dispatch(push(run));
  await dispatch(pull(run));
  return isAllTaken;
};

/** Pushes, then pulls, after any pass under way. Never rejects: false means that something is left to do. */
export const sync = (): AsyncThunk<boolean> => (dispatch, _, tools) =>
  (tools.waitingSync ??= tools.inSyncTurn(async () => {
    tools.waitingSync = undefined;
    const isDone = await dispatch(runOnce()).catch(() => false);
    dispatch(syncStatusChanged(isDone ? 'idle' : 'failed'));
    return isDone;
  }));
