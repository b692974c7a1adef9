import {
  cleanText,
  type Closing,
  getAllowanceMonth,
  getNight,
  getReplies,
  LIMITS,
  mentionsSelfHarm,
  textProblem,
  type Turn,
} from '@muhasabah/core';
import { v4 as newId } from 'uuid';
import { getFailure } from '../../api/http';
import { getEntryKey, hasKey } from '../diary/keys';
import { BLANK_DRAFT, draftDropped, draftOpened } from '../drafts/slice';
import { entrySaved } from '../events';
import type { AsyncThunk, Thunk } from '../types';
import { aiCallEnded, aiCallStarted } from './aiCall';
import { chatOf } from './chatOf';
import {
  awaitsAi,
  canFinish,
  hasUserWords,
  type Message,
  type Session,
} from './session';
import {
  closingFailed,
  closingStarted,
  replySent,
  sessionDiscarded,
  sessionStarted,
  supportOffered,
  turnArrived,
} from './slice';

const newMessage = (
  role: Message['role'],
  text: string,
  now: Date,
): Message => ({
  id: newId(),
  role,
  text: cleanText(text),
  createdAt: now.toISOString(),
});

const typedMessage = ({ typedReply }: Session, now: Date) =>
  textProblem(typedReply, LIMITS.replyLength)
    ? undefined
    : newMessage('user', typedReply, now);

export const cancelAiCall = (): Thunk => (dispatch, _, tools) => {
  tools.aiCall?.abort();
  dispatch(aiCallEnded(null));
};

const takeTurn =
  (turn: Turn): Thunk =>
  (dispatch, _, { services }) => {
    if (turn.end && turn.reason === 'support') {
      dispatch(supportOffered());
      return;
    }
    const message = turn.message
      ? newMessage('ai', turn.message, services.now())
      : undefined;
    dispatch(turnArrived({ message, hasEnded: turn.end }));
  };

const takeClosing =
  (session: Session, { deeds, diary, verse }: Closing): Thunk =>
  dispatch => {
    dispatch(
      draftOpened({
        ...BLANK_DRAFT,
        id: session.entryId,
        sessionId: session.id,
        localDate: session.localDate,
        monthKey: session.monthKey,
        body: diary,
        deeds: deeds.map(deed => ({ id: newId(), ...deed })),
        verse,
      }),
    );
  };

/** Asks the AI for whatever the session lacks. A retry or a resume is the same call, so it adds no message. */
export const continueSession =
  (): AsyncThunk => async (dispatch, getState, tools) => {
    const state = getState();
    const { session } = state.reflection;
    if (!session || state.aiCall.isWaiting || state.drafts[session.entryId]) {
      return;
    }
    const isClosing = session.status === 'summarizing';
    if (!isClosing && !awaitsAi(session)) {
      return;
    }

    // Checked here too, so that support shows with no connection and no model.
    if (getReplies(session.messages).some(mentionsSelfHarm)) {
      dispatch(supportOffered());
      return;
    }

    tools.aiCall = new AbortController();
    const { signal } = tools.aiCall;
    dispatch(aiCallStarted());
    try {
      const request = {
        chat: await dispatch(chatOf(session)),
        signal,
      };
      const takeAnswer = isClosing
        ? takeClosing(session, await tools.api.reflect.close(request))
        : takeTurn(await tools.api.reflect.turn(request));
      if (!signal.aborted) {
        dispatch(takeAnswer);
        dispatch(aiCallEnded(null));
      }
    } catch (error) {
      if (!signal.aborted) {
        const failure = getFailure(error);
        dispatch(failure === 'support' ? supportOffered() : closingFailed());
        dispatch(aiCallEnded(failure));
      }
    }
  };

/** Freezes the night, the month and the entry's id. A session with words in it is never replaced. */
export const startSession =
  (): Thunk =>
  (dispatch, getState, { services }) => {
    const { session } = getState().reflection;
    if (session && hasUserWords(session)) {
      return;
    }
    const now = services.now();
    dispatch(cancelAiCall());
    dispatch(
      sessionStarted({
        id: newId(),
        entryId: newId(),
        localDate: getNight(now),
        monthKey: getAllowanceMonth(now),
        status: 'active',
        startedAt: now.toISOString(),
        messages: [],
        typedReply: '',
        hasEnded: false,
      }),
    );
  };

export const sendReply =
  (): AsyncThunk =>
  async (dispatch, getState, { services }) => {
    const { session } = getState().reflection;
    const reply = session && typedMessage(session, services.now());
    if (reply) {
      dispatch(replySent(reply));
      await dispatch(continueSession());
    }
  };

/** Words still in the input go into the entry too. */
export const finishSession =
  (): AsyncThunk =>
  async (dispatch, getState, { services }) => {
    const { session } = getState().reflection;
    if (session && canFinish(session)) {
      dispatch(cancelAiCall());
      dispatch(closingStarted(typedMessage(session, services.now())));
      await dispatch(continueSession());
    }
  };

export const discardSession =
  ({ id, entryId }: Session): Thunk =>
  (dispatch, getState) => {
    if (getState().reflection.session?.id === id) {
      dispatch(cancelAiCall());
    }
    dispatch(sessionDiscarded(id));
    dispatch(draftDropped(entryId));
  };

/** Runs after Save, and again at launch in case the app was killed just after the entry was written. */
export const completeSavedSession = (): Thunk => (dispatch, getState) => {
  const { reflection, diary } = getState();
  if (!reflection.session) {
    return;
  }
  const { entryId, localDate, monthKey } = reflection.session;
  if (hasKey(diary.keys, getEntryKey({ id: entryId, localDate }))) {
    dispatch(entrySaved({ id: entryId, monthKey, completesSession: true }));
  }
};
