import type { EntryPage } from '@muhasabah/core';
import { getFailure } from '../../api/http';
import { cursorAdvanced, keyChanged } from '../account/slice';
import { getEntryKey, getKeyId } from '../diary/keys';
import { refreshStreak } from '../streakReplay';
import type { AsyncThunk, Thunk } from '../types';
import { receivePreferences } from './preferences';
import { receiveEntries, recordUndecryptable } from './receive';
import { type Run, saveCheckpoint } from './run';

/** Throws unless the phone and the account agree on a key. No response removes the need for one. */
const reconcileKey =
  (run: Run, { keyId }: EntryPage): AsyncThunk =>
  async (dispatch, _, { api, writeState }) => {
    run.ensureCurrent();
    if (keyId && keyId !== run.key?.id) {
      dispatch(keyChanged({ keyId, recoveryCode: null }));
      await writeState();
      throw new Error(`The account requires the key ${keyId}`);
    }
    if (run.key && !keyId) {
      // The key must be in the keychain before the account depends on it.
      await writeState();
      run.ensureCurrent();
      await api.encryption.registerKey(run.key.id);
    }
  };

/** A rescan replays the streak once, after its last page. */
const updateStreak =
  ({ entries, more }: EntryPage): Thunk =>
  (dispatch, getState) => {
    const [oldestNight] = entries.map(entry => entry.localDate).sort();
    const { isRescanning } = getState().account;
    if (isRescanning && !more) {
      dispatch(refreshStreak());
    } else if (!isRescanning && oldestNight) {
      dispatch(refreshStreak(oldestNight));
    }
  };

/** Entries reach the disk before the cursor does, so a kill can only repeat a page. */
export const pullChanges =
  (run: Run): AsyncThunk =>
  async (dispatch, getState, { api }) => {
    let page: EntryPage;
    do {
      run.ensureCurrent();
      const { cursor, checkpoint } = getState().account;
      page = await api.entries.getPage(cursor, checkpoint);
      await dispatch(reconcileKey(run, page));
      if (getState().account.keyId && !run.key) {
        throw new Error('The diary is locked');
      }
      await dispatch(saveCheckpoint(run, page.checkpoint));
      if (page.preferences) {
        dispatch(receivePreferences(run, page.preferences));
      }
      await dispatch(receiveEntries(run, page.entries));
      await dispatch(
        recordUndecryptable(run, page.damagedEntries?.map(getEntryKey) ?? []),
      );
      run.ensureCurrent();
      dispatch(updateStreak(page));
      dispatch(cursorAdvanced(page.cursor));
    } while (page.more);
  };

/** Downloads the entries whose rows on this phone are damaged. */
export const repairDamagedRows =
  (run: Run): AsyncThunk =>
  async (dispatch, getState, { api }) => {
    for (const key of getState().diary.damagedKeys) {
      run.ensureCurrent();
      try {
        const { entry, checkpoint } = await api.entries.getEntry(
          getKeyId(key),
          getState().account.checkpoint,
        );
        await dispatch(saveCheckpoint(run, checkpoint));
        await dispatch(receiveEntries(run, [entry]));
      } catch (error) {
        if (getFailure(error) !== 'not_found') {
          throw error;
        }
      }
    }
  };
