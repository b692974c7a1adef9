import { type LocalDate, suggestVerse } from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import type { AsyncThunk } from '../types';
import { isNewByHand, joinTexts } from './rules';
import { BLANK_DRAFT, type Draft, draftChanged, draftOpened } from './slice';
import { readRecentVerses } from './verses';

export const findByHandDraft = (
  drafts: Record<string, Draft>,
  night: LocalDate,
) =>
  Object.values(drafts).find(
    draft => draft.localDate === night && isNewByHand(draft),
  );

/** Opens or reopens the night's hand-written draft, which uses no session, and appends `text` to it. */
export const startByHand =
  (localDate: LocalDate, text = ''): AsyncThunk<Draft> =>
  async (dispatch, getState) => {
    const recentVerses = await dispatch(readRecentVerses());
    const { drafts, device } = getState();
    const opened = findByHandDraft(drafts, localDate) ?? {
      ...BLANK_DRAFT,
      id: createId(),
      localDate,
      monthKey: device.month,
      verse: suggestVerse(recentVerses, Math.random),
    };
    const draft = { ...opened, body: joinTexts(opened.body, text) };
    dispatch(draftOpened(draft));
    dispatch(draftChanged(draft));
    return draft;
  };
