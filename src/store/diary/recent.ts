import {
  addDays,
  getNightState,
  type LocalDate,
  MAX_RECENT_VERSES,
} from '@muhasabah/core';
import type { AsyncThunk } from '../types';
import { getReadableEntries } from './entryRows';
import { isLive, type StoredEntry } from './storedEntry';

export const readRecentEntries =
  (): AsyncThunk<StoredEntry[]> =>
  async (_, getState, { rows }) =>
    getReadableEntries(
      await rows.readEach(getState().diary.keys.slice(0, MAX_RECENT_VERSES)),
    ).filter(isLive);

/** What the user meant to do on the day that ends with this night. */
export const findIntention = (
  night: LocalDate,
  entries: StoredEntry[],
): string | undefined => {
  const nightBefore = addDays(night, -1);
  return getNightState(
    entries.filter(entry => entry.localDate === nightBefore),
  ).entries.find(entry => entry.intention)?.intention;
};
