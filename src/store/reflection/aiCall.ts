import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../api/http';

interface AiCallState {
  isWaiting: boolean;
  failure: Failure | null;
}

const initialState: AiCallState = { isWaiting: false, failure: null };

/** Not stored: after a kill, no call is under way. */
export const aiCallSlice = createSlice({
  name: 'aiCall',
  initialState,
  reducers: {
    aiCallStarted: () => ({ isWaiting: true, failure: null }),
    aiCallEnded: (_, { payload }: PayloadAction<Failure | null>) => ({
      isWaiting: false,
      failure: payload,
    }),
  },
});

export const { aiCallEnded, aiCallStarted } = aiCallSlice.actions;
