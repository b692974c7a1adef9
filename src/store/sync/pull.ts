import { addDays, type SyncedEntry } from '@muhasabah/core';
import { toBatches } from '../../utils/steps';
import { cursorAdvanced } from '../account/slice';
import { getReadableEntries } from '../diary/entryRows';
import { getEntryKey, getKeysBetween, hasKey } from '../diary/keys';
import { isPending, toSyncedEntry } from '../diary/storedEntry';
import { refreshStreak, updateEntries } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import { accountSessionsCounted } from '../usage';
import type { Run } from './run';

const adopt =
  (run: Run, entries: SyncedEntry[]): AsyncThunk =>
  (dispatch, getState) =>
    dispatch(
      updateEntries(entries.map(getEntryKey), (stored, index) => {
        run.ensureCurrent();
        const entry = entries[index]!;
        const isUnsent =
          stored === null
            ? hasKey(getState().diary.pendingKeys, getEntryKey(entry))
            : stored && isPending(stored);
        return isUnsent ? undefined : toSyncedEntry(entry, run.userId);
      }),
    );

const countAccountSessions =
  (): AsyncThunk =>
  async (dispatch, getState, { rows }) => {
    const { device, diary } = getState();
    const { month } = device;
    // A session at 01:00 on the 1st counts for the night before.
    const keys = getKeysBetween(
      diary.keys,
      addDays(`${month}-01`, -1),
      `${month}-31`,
    );
    const entries = getReadableEntries(await rows.readEach(keys));
    const sessions = entries.filter(
      entry => entry.sessionId && entry.monthKey === month,
    ).length;
    dispatch(accountSessionsCounted({ month, sessions }));
  };

/** Entries reach the disk before the cursor does, so a kill can only repeat a page. */
export const pull =
  (run: Run): AsyncThunk =>
  async (dispatch, getState, { api }) => {
    for (let hasMore = true; hasMore;) {
      run.ensureCurrent();
      const page = await api.entries.pull(run.token, getState().account.cursor);
      for (const entries of toBatches(page.entries)) {
        await dispatch(adopt(run, entries));
      }
      run.ensureCurrent();
      dispatch(cursorAdvanced(page.cursor));
      if (page.entries.length > 0) {
        dispatch(refreshStreak());
      }
      hasMore = page.more;
    }
    await dispatch(countAccountSessions());
  };
