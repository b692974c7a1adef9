import { getAllowanceMonth, getNight, type LocalDate } from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { getFailure } from '../../api/http';
import { getEntryKey, hasKey } from '../diary/keys';
import { draftDropped } from '../drafts/slice';
import { entrySaved } from '../events';
import type { AsyncThunk, Thunk } from '../types';
import { aiCallEnded, type AiCallFailure, aiCallStarted } from './aiCall';
import { buildChatRequest } from './chatRequest';
import { receiveClosing, receiveTurn } from './responses';
import { screenReplies } from './screening';
import {
  selectCanReply,
  selectResumableSession,
  selectSession,
} from './selectors';
import {
  awaitsAi,
  canFinish,
  createReply,
  getSessions,
  type Session,
} from './session';
import { findSessionLimit } from './sessionLimit';
import {
  closingFailed,
  closingStarted,
  replySent,
  sessionDiscarded,
  sessionResumed,
  sessionStarted,
  supportDismissed,
  supportOffered,
} from './slice';

export const cancelAiCall = (): Thunk => (dispatch, _, tools) => {
  tools.aiCall?.abort();
  dispatch(aiCallEnded(null));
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

    tools.aiCall = new AbortController();
    const { signal } = tools.aiCall;
    const reportFailure = (failure: AiCallFailure) => {
      if (!signal.aborted) {
        const isSupport = failure === 'support';
        dispatch(isSupport ? supportOffered() : closingFailed());
        dispatch(aiCallEnded(isSupport ? null : failure));
      }
    };

    dispatch(aiCallStarted());
    try {
      await dispatch(screenReplies());
      if (selectSession(getState(), session.id)?.status === 'abandoned') {
        reportFailure('support');
        return;
      }
      const limit = await dispatch(findSessionLimit(session));
      if (limit) {
        reportFailure(limit);
        return;
      }
      const request = {
        chat: await dispatch(buildChatRequest(session)),
        signal,
      };
      const receiveResponse = isClosing
        ? receiveClosing(session, await tools.api.reflect.close(request))
        : receiveTurn(await tools.api.reflect.turn(request));
      if (!signal.aborted) {
        dispatch(receiveResponse);
        dispatch(aiCallEnded(null));
      }
    } catch (error) {
      reportFailure(getFailure(error));
    }
  };

/** Makes the session the open one, and sets aside the one that was open. */
export const resumeSession =
  (sessionId: string): Thunk =>
  (dispatch, getState) => {
    if (getState().reflection.session?.id !== sessionId) {
      dispatch(cancelAiCall());
      dispatch(sessionResumed(sessionId));
    }
  };

/**
 * Opens a session for `night` (tonight by default), or resumes that night's unfinished one.
 * The session counts against the current month, whichever month `night` is in.
 */
export const startSession =
  (night?: LocalDate): Thunk =>
  (dispatch, getState, { services }) => {
    const now = services.now();
    const localDate = night ?? getNight(now);
    const unfinished = selectResumableSession(getState(), localDate);
    if (unfinished) {
      dispatch(resumeSession(unfinished.id));
      return;
    }
    dispatch(cancelAiCall());
    dispatch(
      sessionStarted({
        id: createId(),
        entryId: createId(),
        localDate,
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
    const reply = session && createReply(session, services.now());
    if (reply && selectCanReply(getState())) {
      dispatch(replySent(reply));
      await dispatch(continueSession());
    }
  };

/** Words still in the input go into the entry too. */
export const finishSession =
  (): AsyncThunk =>
  async (dispatch, getState, { services }) => {
    const { session } = getState().reflection;
    if (!session || !canFinish(session)) {
      return;
    }
    dispatch(cancelAiCall());
    dispatch(closingStarted(createReply(session, services.now())));
    await dispatch(continueSession());
  };

export const dismissSupport =
  (sessionId: string): Thunk =>
  dispatch => {
    dispatch(cancelAiCall());
    dispatch(supportDismissed(sessionId));
  };

export const discardSession =
  (session: Session): Thunk =>
  (dispatch, getState) => {
    if (getState().reflection.session?.id === session.id) {
      dispatch(cancelAiCall());
    }
    dispatch(sessionDiscarded(session));
    dispatch(draftDropped(session.entryId));
  };

/** Runs at launch, in case the app was killed just after a session's entry was written. */
export const completeSavedSession = (): Thunk => (dispatch, getState) => {
  const { reflection, diary } = getState();
  for (const { entryId: id, localDate, monthKey } of getSessions(reflection)) {
    if (hasKey(diary.keys, getEntryKey({ id, localDate }))) {
      dispatch(entrySaved({ id, monthKey, completesSession: true }));
    }
  }
};
