import { type Closing, getReplies, type Turn } from '@muhasabah/core';
import { draftOpened } from '../drafts/slice';
import { createSummaryDraft } from '../drafts/summary';
import type { Thunk } from '../types';
import { createMessage, type Session } from './session';
import { supportOffered, turnArrived } from './slice';

export const receiveTurn =
  (turn: Turn): Thunk =>
  (dispatch, _, { services }) => {
    if (turn.end && turn.reason === 'support') {
      dispatch(supportOffered());
      return;
    }
    const { message: text, topic } = turn;
    const message = text
      ? createMessage({ role: 'ai', text, topic }, services.now())
      : undefined;
    dispatch(turnArrived({ message, hasEnded: turn.end }));
  };

export const receiveClosing =
  (session: Session, closing: Closing): Thunk =>
  dispatch => {
    const { id: sessionId, entryId, localDate, monthKey, messages } = session;
    const identity = { id: entryId, sessionId, localDate, monthKey };
    dispatch(
      draftOpened(createSummaryDraft(identity, closing, getReplies(messages))),
    );
  };
