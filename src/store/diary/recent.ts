import { addDays, type LocalDate, MAX_RECENT_VERSES } from '@muhasabah/core';
import type { AsyncThunk } from '../types';
import { readableOf } from './entryRows';
import { isLive, mainEntryOf, type StoredEntry } from './storedEntry';

export const readRecentEntries =
  (): AsyncThunk<StoredEntry[]> =>
  async (_, getState, { rows }) =>
    readableOf(
      await rows.readWhatOpens(
        getState().diary.keys.slice(0, MAX_RECENT_VERSES),
      ),
    ).filter(isLive);

/** What the user meant to do on the day that ends with this night. */
export const intentionFor = (
  night: LocalDate,
  entries: StoredEntry[],
): string | undefined => {
  const nightBefore = addDays(night, -1);
  return mainEntryOf(
    entries.filter(entry => entry.localDate === nightBefore && entry.intention),
  )?.intention;
};
