import type { LocalDate } from '@muhasabah/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { acceptsReply, getSessions, hasUserWords } from './session';

export const selectSession = ({ reflection }: RootState, sessionId?: string) =>
  getSessions(reflection).find(({ id }) => id === sessionId);

/** Every chat with words in it, the newest night first. It includes those that the support card ended. */
export const selectUnfinishedSessions = createSelector(
  (state: RootState) => state.reflection,
  reflection =>
    getSessions(reflection)
      .filter(hasUserWords)
      .sort((a, b) => Date.parse(b.localDate) - Date.parse(a.localDate)),
);

/** The chat that `startSession(night)` would resume. */
export const selectResumableSession = (state: RootState, night: LocalDate) =>
  selectUnfinishedSessions(state).find(
    ({ localDate, status }) => localDate === night && status !== 'abandoned',
  );

/** True after a failed turn too, so that the user is never left unable to speak. */
export const selectCanReply = ({ reflection, aiCall }: RootState): boolean =>
  reflection.session !== null &&
  acceptsReply(reflection.session) &&
  !aiCall.isWaiting;
