import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { entriesWritten } from '../diary/slice';
import { isPending } from '../diary/storedEntry';

type SyncStatus = 'idle' | 'syncing' | 'failed';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { status: 'idle' as SyncStatus, localChanges: 0 },
  reducers: {
    syncStatusChanged: (sync, { payload }: PayloadAction<SyncStatus>) => {
      sync.status = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(entriesWritten, (sync, { payload }) => {
      sync.localChanges += payload.filter(isPending).length;
    }),
});

export const { syncStatusChanged } = syncSlice.actions;
