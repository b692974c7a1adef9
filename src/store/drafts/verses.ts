import {
  getVerse,
  MAX_RECENT_VERSES,
  type Mood,
  resolveVerse,
  suggestVerse,
  type VerseRef,
} from '@muhasabah/core';
import { readRecentEntries } from '../diary/recent';
import type { AsyncThunk } from '../types';

export const readRecentVerses = (): AsyncThunk<VerseRef[]> => async dispatch =>
  (await dispatch(readRecentEntries())).flatMap(entry => getVerse(entry) ?? []);

/** A verse that is neither recent nor skipped: for `mood`, or without one, of `current`'s theme. */
export const findNextVerse =
  (
    current: VerseRef,
    mood: Mood | null,
    skipped: VerseRef[],
  ): AsyncThunk<VerseRef> =>
  async dispatch => {
    const excluded = [
      ...(await dispatch(readRecentVerses())),
      ...skipped.slice(-MAX_RECENT_VERSES),
    ];
    return mood
      ? suggestVerse(excluded, Math.random, mood)
      : resolveVerse(current, excluded);
  };
