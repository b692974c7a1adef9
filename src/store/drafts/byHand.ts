import {
  getVerse,
  type LocalDate,
  suggestVerse,
  type VerseRef,
} from '@muhasabah/core';
import { v4 as newId } from 'uuid';
import { readRecentEntries } from '../diary/recent';
import type { AsyncThunk } from '../types';
import { BLANK_DRAFT, type Draft, draftOpened } from './slice';

export const freshVerse =
  (...avoid: VerseRef[]): AsyncThunk<VerseRef> =>
  async dispatch => {
    const recent = await dispatch(readRecentEntries());
    return suggestVerse(
      [...avoid, ...recent.flatMap(entry => getVerse(entry) ?? [])],
      Math.random,
    );
  };

/** Opens an entry that is written without the AI, and so uses no session. */
export const startByHand =
  (localDate: LocalDate): AsyncThunk<Draft> =>
  async (dispatch, getState) => {
    const verse = await dispatch(freshVerse());
    const draft = {
      ...BLANK_DRAFT,
      id: newId(),
      localDate,
      monthKey: getState().device.month,
      verse,
    };
    dispatch(draftOpened(draft));
    return draft;
  };
