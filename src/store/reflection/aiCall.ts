import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../api/http';

/** Why a session that was set aside can no longer use the AI. */
export type SessionLimit = 'night_completed' | 'allowance_used';

export type AiCallFailure = Failure | SessionLimit;

interface AiCallState {
  isWaiting: boolean;
  failure: AiCallFailure | null;
}

const initialState: AiCallState = { isWaiting: false, failure: null };

/** Not stored: after a kill, no call is under way. */
export const aiCallSlice = createSlice({
  name: 'aiCall',
  initialState,
  reducers: {
    aiCallStarted: () => ({ isWaiting: true, failure: null }),
    aiCallEnded: (_, { payload }: PayloadAction<AiCallFailure | null>) => ({
      isWaiting: false,
      failure: payload,
    }),
  },
});

export const { aiCallEnded, aiCallStarted } = aiCallSlice.actions;
