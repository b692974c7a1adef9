import {
  getVerse,
  type LocalDate,
  suggestVerse,
  type VerseRef,
} from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { readRecentEntries } from '../diary/recent';
import type { AsyncThunk, RootState } from '../types';
import { isNewByHand, joinTexts } from './rules';
import { BLANK_DRAFT, type Draft, draftChanged, draftOpened } from './slice';

export const freshVerse =
  (...avoid: VerseRef[]): AsyncThunk<VerseRef> =>
  async dispatch => {
    const recent = await dispatch(readRecentEntries());
    return suggestVerse(
      [...avoid, ...recent.flatMap(entry => getVerse(entry) ?? [])],
      Math.random,
    );
  };

export const selectByHandDraft = ({ drafts }: RootState, night: LocalDate) =>
  Object.values(drafts).find(
    draft => draft.localDate === night && isNewByHand(draft),
  );

/** Opens or reopens the night's hand-written draft, which uses no session, and appends `text` to it. */
export const startByHand =
  (localDate: LocalDate, text = ''): AsyncThunk<Draft> =>
  async (dispatch, getState) => {
    const verse = await dispatch(freshVerse());
    const opened = selectByHandDraft(getState(), localDate) ?? {
      ...BLANK_DRAFT,
      id: createId(),
      localDate,
      monthKey: getState().device.month,
      verse,
    };
    const draft = { ...opened, body: joinTexts(opened.body, text) };
    dispatch(draftOpened(draft));
    dispatch(draftChanged(draft));
    return draft;
  };
