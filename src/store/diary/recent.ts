import {
  addDays,
  type FoundDeed,
  getNightState,
  type LocalDate,
  MAX_RECENT_VERSES,
} from '@muhasabah/core';
import {
  findStandardName,
  getDeedKey,
  getDistinctDeeds,
} from '../../utils/standardDeeds';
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

const RECENT_DEED_COUNT = 3;
// A longer description records one occasion, and would not fit a chip.
const MAX_CHIP_LENGTH = 32;

/** The deeds in the user's own wording: the most frequent first, then the newest. */
export const getRecentDeeds = (entries: StoredEntry[]): FoundDeed[] => {
  const deeds = entries
    // The AI's prayers in format 1 have no `practice`, and would repeat the prayer row.
    .flatMap(({ deeds: entryDeeds, sessionId }) =>
      entryDeeds.filter(deed => !sessionId || deed.category !== 'salah'),
    )
    .filter(
      deed =>
        !findStandardName(deed) && deed.description.length <= MAX_CHIP_LENGTH,
    );
  const keys = deeds.map(getDeedKey);
  const countUses = (key: string) => keys.filter(other => other === key).length;
  return getDistinctDeeds(deeds)
    .map(deed => ({ deed, useCount: countUses(getDeedKey(deed)) }))
    .sort((a, b) => b.useCount - a.useCount)
    .slice(0, RECENT_DEED_COUNT)
    .map(({ deed }) => deed);
};
