import { countSession, type MonthKey, type Usage } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountLeft, entrySaved } from './events';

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
    builder
      .addCase(accountLeft, () => initialState)
      .addCase(entrySaved, (usage, { payload }) =>
        payload.completesSession
          ? countSession(usage, payload.monthKey)
          : usage,
      ),
});

export const { accountSessionsCounted } = usageSlice.actions;
