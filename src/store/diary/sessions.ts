import { addDays } from '@muhasabah/core';
import type { AsyncThunk } from '../types';
import { accountSessionsCounted } from '../usage';
import { getReadableEntries } from './entryRows';
import { getKeysBetween } from './keys';

/** Raises this month's session count to the number of AI entries, deleted ones included. */
export const countAccountSessions =
  (): AsyncThunk =>
  async (dispatch, getState, { rows }) => {
    const { account, device, diary } = getState();
    const { month } = device;
    // A session started on the 1st can belong to the night before.
    const keys = getKeysBetween(
      diary.keys,
      addDays(`${month}-01`, -1),
      `${month}-31`,
    );
    const entries = getReadableEntries(await rows.readEach(keys));
    const sessions = entries.filter(
      entry => entry.sessionId && entry.monthKey === month,
    ).length;
    if (getState().account.userId === account.userId) {
      dispatch(accountSessionsCounted({ month, sessions }));
    }
  };
