import { LIMITS } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountLeft, entrySaved } from '../events';
import {
  awaitsAi,
  type Message,
  type ReflectionState,
  replyCount,
  type Session,
  takesReply,
} from './session';

const initialState: ReflectionState = { session: null, setAside: [] };

const addReply = (session: Session, reply: Message) => {
  session.messages.push(reply);
  session.typedReply = '';
};

export const reflectionSlice = createSlice({
  name: 'reflection',
  initialState,
  reducers: {
    sessionStarted: (state, { payload }: PayloadAction<Session>) => {
      state.session = payload;
    },
    replyTyped: ({ session }, { payload }: PayloadAction<string>) => {
      if (session) {
        session.typedReply = payload;
      }
    },
    replySent: ({ session }, { payload }: PayloadAction<Message>) => {
      if (session && takesReply(session)) {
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
        if (unsent && replyCount(session) < LIMITS.replies) {
          addReply(session, unsent);
        }
      }
    },
    closingFailed: ({ session }) => {
      if (session?.status === 'summarizing') {
        session.status = 'failed';
      }
    },
    supportOffered: state => {
      if (state.session) {
        state.setAside.push({ ...state.session, status: 'abandoned' });
        state.session = null;
      }
    },
    /** Adds the chats of an account that has signed in again. */
    reflectionRestored: (
      state,
      { payload }: PayloadAction<ReflectionState>,
    ) => {
      state.session ??= payload.session;
      const knownIds = [state.session, ...state.setAside].map(
        session => session?.id,
      );
      for (const session of [payload.session, ...payload.setAside]) {
        if (session && !knownIds.includes(session.id)) {
          state.setAside.push(session);
        }
      }
    },
    sessionDiscarded: (state, { payload: id }: PayloadAction<string>) => {
      state.setAside = state.setAside.filter(session => session.id !== id);
      if (state.session?.id === id) {
        state.session = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountLeft, () => initialState)
      .addCase(entrySaved, (state, { payload }) => {
        if (state.session?.entryId === payload.id) {
          state.session = null;
        }
      }),
});

export const {
  closingFailed,
  closingStarted,
  reflectionRestored,
  replySent,
  replyTyped,
  sessionDiscarded,
  sessionStarted,
  supportOffered,
  turnArrived,
} = reflectionSlice.actions;
