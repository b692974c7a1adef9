import { getPreferences } from '@muhasabah/core';
import { getFailure } from '../../api/http';
import { accountLeft, type EntryPolicy } from '../events';
import { createProfile, profileChanged } from '../profile';
import { cancelAiCall } from '../reflection/thunks';
import { syncDiary } from '../sync/thunks';
import type { AsyncThunk } from '../types';
import { finishOwnerMigration } from './ownerMigration';
import { deletionChanged, diaryKeptAsGuest, usageDeparted } from './slice';

const FINAL_SYNC_TIMEOUT_MS = 10_000;

/** Removes everything of the current account from view. `policy` applies to its entries. */
export const leaveAccount =
  (policy: Exclude<EntryPolicy, 'transfer'>): AsyncThunk =>
  async (dispatch, getState, { held, services }) => {
    await dispatch(finishOwnerMigration());
    dispatch(cancelAiCall());
    const { account, drafts, reflection, observance } = getState();
    const { userId, identityHash, keyId } = account;
    if (!userId) {
      return;
    }
    if (policy !== 'erase') {
      await held.writeState({
        userId,
        identityHash,
        keyId,
        drafts,
        reflection,
        observance,
      });
    }
    const defaults = createProfile(services);
    dispatch(usageDeparted(getState().usage));
    dispatch(accountLeft(policy));
    dispatch(
      profileChanged(policy === 'erase' ? defaults : getPreferences(defaults)),
    );
    await dispatch(finishOwnerMigration());
  };

/** Entries leave the disk only if the server confirms, now, that it holds them. */
export const signOut = (): AsyncThunk => async (dispatch, getState) => {
  const { account, device } = getState();
  let isConfirmed = false;
  if (account.token && device.isOnline) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<boolean>(resolve => {
      timer = setTimeout(() => resolve(false), FINAL_SYNC_TIMEOUT_MS);
    });
    const isSynced = await Promise.race([dispatch(syncDiary()), timeout]);
    clearTimeout(timer);
    isConfirmed = isSynced && getState().account.token === account.token;
  }
  await dispatch(leaveAccount(isConfirmed ? 'holdUnsent' : 'hold'));
};

export const keepDiaryAsGuest = (): AsyncThunk => async dispatch => {
  await dispatch(finishOwnerMigration());
  dispatch(diaryKeptAsGuest());
  await dispatch(finishOwnerMigration());
};

/** Clears the phone only once the account is gone from the server. */
export const deleteAccount =
  (): AsyncThunk =>
  async (dispatch, getState, { api, writeState }) => {
    const isRetry = getState().account.isDeleting;
    dispatch(deletionChanged(true));
    await writeState();
    try {
      await api.auth.deleteAccount();
    } catch (error) {
      if (getFailure(error) !== 'unauthorized') {
        throw error;
      }
      // Only a retry's 401 means that the earlier request, whose response was lost, succeeded.
      if (!isRetry) {
        dispatch(deletionChanged(false));
        throw error;
      }
    }
    await dispatch(leaveAccount('erase'));
  };

/** Finds out whether a deletion without a response took place, and finishes it if so. Never rejects. */
export const resolveLostDeletion =
  (): AsyncThunk => async (dispatch, getState) => {
    if (!getState().account.isDeleting) {
      return;
    }
    const isSynced = await dispatch(syncDiary());
    const { isDeleting, token } = getState().account;
    if (isDeleting && !token) {
      // The next launch finishes an erasure that the disk refuses.
      await dispatch(leaveAccount('erase')).catch(() => {});
    } else if (isSynced) {
      dispatch(deletionChanged(false));
    }
  };
