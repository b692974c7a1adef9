import { addDays, LIMITS } from '@muhasabah/core';
import { v5 as createNameId } from 'uuid';
import { type EntryKey, getEntryKey } from '../diary/keys';
import type { StoredEntry } from '../diary/storedEntry';
import { getEditTime, openDiary, updateEntries } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import type { Run } from './run';

// Well above the error of `clockOffset`.
const TOLERANCE_MS = 60_000;

/** Returns `entry` itself if none of its times is after `serverTime`. */
const clampTimes = (entry: StoredEntry, serverTime: string): StoredEntry => {
  const limit = new Date(Date.parse(serverTime) + TOLERANCE_MS).toISOString();
  const times = [
    entry.favouriteUpdatedAt ?? '',
    entry.updatedAt,
    ...entry.otherVersions.map(version => version.updatedAt),
  ];
  if (times.every(time => time <= limit)) {
    return entry;
  }
  const clampTime = (time: string) => (time > limit ? serverTime : time);
  return {
    ...entry,
    updatedAt: clampTime(entry.updatedAt),
    favouriteUpdatedAt:
      entry.favouriteUpdatedAt && clampTime(entry.favouriteUpdatedAt),
    otherVersions: entry.otherVersions.map(version => ({
      ...version,
      updatedAt: clampTime(version.updatedAt),
    })),
  };
};

/** Sets each time that a fast clock wrote to the server's time, on disk and in the result. */
export const correctFutureTimes =
  (entries: StoredEntry[]): AsyncThunk<StoredEntry[]> =>
  async dispatch => {
    const serverTime = dispatch(getEditTime());
    const corrected = entries.map(entry => clampTimes(entry, serverTime));
    const changedKeys = corrected
      .filter((entry, index) => entry !== entries[index])
      .map(getEntryKey);
    if (changedKeys.length > 0) {
      await dispatch(
        updateEntries(
          changedKeys,
          stored => stored && clampTimes(stored, serverTime),
        ),
      );
    }
    return corrected;
  };

/** Moves an entry whose date the server refused to tonight, once the phone's clock is right again. */
export const moveFutureEntry =
  (run: Run, key: EntryKey): AsyncThunk =>
  (dispatch, getState, { rows }) =>
    rows.runExclusive(async () => {
      const entry = (await rows.read([key])).entries[key];
      run.ensureCurrent();
      const { device, drafts } = getState();
      if (
        !entry ||
        drafts[entry.id] ||
        entry.localDate <= addDays(device.tonight, LIMITS.futureDays)
      ) {
        return;
      }
      // An id belongs to one date, so the moved entry needs another.
      const id = createNameId(key, createNameId.URL);
      await rows.write([
        {
          ...entry,
          id,
          localDate: device.tonight,
          monthKey: device.month,
          syncState: 'pending',
        },
      ]);
      await rows.remove([key]);
      const diary = await rows.open();
      run.ensureCurrent();
      dispatch(openDiary(diary));
    });
