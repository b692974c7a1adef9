import { addDays, LIMITS, type SyncedEntry } from '@muhasabah/core';
import { v5 as createNameId } from 'uuid';
import type { EntryKey } from '../diary/keys';
import { openDiary } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import type { Run } from './run';

// Well above the error of `clockOffset`.
const TOLERANCE_MS = 60_000;

/** Replaces each time that a fast clock put after `serverTime` with `serverTime`. */
export const correctFutureTimes = (
  entry: SyncedEntry,
  serverTime: string,
): SyncedEntry => {
  const limit = new Date(Date.parse(serverTime) + TOLERANCE_MS).toISOString();
  const correctTime = (time: string) => (time > limit ? serverTime : time);
  return {
    ...entry,
    updatedAt: correctTime(entry.updatedAt),
    favouriteUpdatedAt:
      entry.favouriteUpdatedAt && correctTime(entry.favouriteUpdatedAt),
    otherVersions: entry.otherVersions.map(version => ({
      ...version,
      updatedAt: correctTime(version.updatedAt),
    })),
  };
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
