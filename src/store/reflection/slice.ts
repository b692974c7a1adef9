import { LIMITS } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountLeft, entrySaved } from '../events';
import {
  acceptsReply,
  awaitsAi,
  countReplies,
  getSessions,
  hasUserWords,
  type Message,
  type ReflectionState,
  type Session,
  type SupportCause,
} from './session';

const initialState: ReflectionState = { session: null, setAside: [] };

const addReply = (session: Session, reply: Message) => {
  session.messages.push(reply);
  session.typedReply = '';
  delete session.dismissedText;
};

const removeSession = (state: ReflectionState, entryId: string) => {
  state.setAside = state.setAside.filter(other => other.entryId !== entryId);
  if (state.session?.entryId === entryId) {
    state.session = null;
  }
};

const setOpenSessionAside = (state: ReflectionState) => {
  if (state.session && hasUserWords(state.session)) {
    state.setAside.push(state.session);
  }
  state.session = null;
};

const reopenSession = (state: ReflectionState, session: Session) => {
  removeSession(state, session.entryId);
  setOpenSessionAside(state);
  session.wasSetAside = true;
  state.session = session;
};

const endForSupport = (state: ReflectionState, cause: SupportCause) => {
  if (state.session) {
    state.session.status = 'abandoned';
    state.session.supportCause = cause;
    setOpenSessionAside(state);
  }
};

const markSupportDismissed = (session: Session) => {
  const { messages, supportCause } = session;
  if (supportCause === 'typedReply') {
    session.dismissedText = session.typedReply;
    return;
  }
  // A close reads every reply. In a turn, those before the last AI message have passed already.
  const startIndex =
    supportCause === 'close'
      ? 0
      : messages.map(({ role }) => role).lastIndexOf('ai') + 1;
  for (const message of messages.slice(startIndex)) {
    if (message.role === 'user') {
      message.supportDismissed = true;
    }
  }
};

export const reflectionSlice = createSlice({
  name: 'reflection',
  initialState,
  reducers: {
    sessionStarted: (state, { payload }: PayloadAction<Session>) => {
      setOpenSessionAside(state);
      state.session = payload;
    },
    sessionResumed: (state, { payload: id }: PayloadAction<string>) => {
      const session = state.setAside.find(other => other.id === id);
      if (session && session.status !== 'abandoned') {
        reopenSession(state, session);
      }
    },
    replyTyped: ({ session }, { payload: text }: PayloadAction<string>) => {
      if (session) {
        session.typedReply = text;
      }
    },
    replySent: ({ session }, { payload }: PayloadAction<Message>) => {
      if (session && acceptsReply(session)) {
        addReply(session, payload);
        session.status = 'active';
      }
    },
    turnArrived: (
      { session },
      { payload }: PayloadAction<{ message?: Message; hasEnded: boolean }>,
    ) => {
      if (session && awaitsAi(session)) {
        session.hasEnded = payload.hasEnded;
        if (payload.message) {
          session.messages.push(payload.message);
        }
      }
    },
    closingStarted: (
      { session },
      { payload: unsent }: PayloadAction<Message | undefined>,
    ) => {
      if (session) {
        session.status = 'summarizing';
        if (unsent && countReplies(session) < LIMITS.replies) {
          addReply(session, unsent);
        }
      }
    },
    closingFailed: ({ session }) => {
      if (session?.status === 'summarizing') {
        session.status = 'failed';
      }
    },
    replyScreened: ({ session }, { payload: id }: PayloadAction<string>) => {
      const reply = session?.messages.find(message => message.id === id);
      if (reply) {
        reply.isScreened = true;
      }
    },
    supportOffered: state =>
      endForSupport(
        state,
        state.session?.status === 'summarizing' ? 'close' : 'turn',
      ),
    typedReplyFlagged: state => endForSupport(state, 'typedReply'),
    /** Reopens the session at the step that the support card interrupted. */
    supportDismissed: (state, { payload: id }: PayloadAction<string>) => {
      const session = state.setAside.find(other => other.id === id);
      if (session?.status === 'abandoned') {
        markSupportDismissed(session);
        session.status =
          session.supportCause === 'close' ? 'summarizing' : 'active';
        reopenSession(state, session);
      }
    },
    /** Adds the chats of an account that has signed in again. */
    reflectionRestored: (
      state,
      { payload }: PayloadAction<ReflectionState>,
    ) => {
      state.session ??= payload.session;
      const knownIds = getSessions(state).map(({ id }) => id);
      state.setAside.push(
        ...getSessions(payload).filter(
          session => hasUserWords(session) && !knownIds.includes(session.id),
        ),
      );
    },
    sessionDiscarded: (state, { payload }: PayloadAction<Session>) =>
      removeSession(state, payload.entryId),
  },
  extraReducers: builder =>
    builder
      .addCase(accountLeft, () => initialState)
      .addCase(entrySaved, (state, { payload }) =>
        removeSession(state, payload.id),
      ),
});

export const {
  closingFailed,
  closingStarted,
  reflectionRestored,
  replyScreened,
  replySent,
  replyTyped,
  sessionDiscarded,
  sessionResumed,
  sessionStarted,
  supportDismissed,
  supportOffered,
  turnArrived,
  typedReplyFlagged,
} = reflectionSlice.actions;
