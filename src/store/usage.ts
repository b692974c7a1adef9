import { countSession, type MonthKey, type Usage } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionCompleted } from './events';

const initialState: Usage = {};

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    accountSessionsCounted: (
      usage,
      {
        payload: { month, sessions },
      }: PayloadAction<{ month: MonthKey; sessions: number }>,
    ) => {
      usage[month] = Math.max(usage[month] ?? 0, sessions);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionCompleted, (usage, { payload }) =>
      countSession(usage, payload.monthKey),
    ),
});

export const { accountSessionsCounted } = usageSlice.actions;
