import type { ErrorReason } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { entriesWritten } from '../diary/slice';
import { isPending } from '../diary/storedEntry';
import { accountLeft } from '../events';

interface SyncState {
  isRunning: boolean;
  /** Why the last pass left something undone. Null after a complete pass. */
  problem: ErrorReason | 'unknown' | null;
  /** Whether a pass has ended since launch or sign-in. */
  hasRun: boolean;
  localChangeCount: number;
}

const initialState: SyncState = {
  isRunning: false,
  problem: null,
  hasRun: false,
  localChangeCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: sync => {
      sync.isRunning = true;
    },
    syncEnded: (sync, { payload }: PayloadAction<SyncState['problem']>) => {
      sync.isRunning = false;
      sync.hasRun = true;
      sync.problem = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountLeft, () => initialState)
      .addCase(entriesWritten, (sync, { payload }) => {
        sync.localChangeCount += payload.filter(isPending).length;
      }),
});

export const { syncEnded, syncStarted } = syncSlice.actions;
