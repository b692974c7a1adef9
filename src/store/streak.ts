import { NO_STREAK, type Streak } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountLeft } from './events';

export const streakSlice = createSlice({
  name: 'streak',
  initialState: NO_STREAK,
  reducers: {
    streakReplayed: (streak, { payload }: PayloadAction<Streak>) => {
      Object.assign(streak, payload);
    },
  },
  extraReducers: builder => builder.addCase(accountLeft, () => NO_STREAK),
});

export const { streakReplayed } = streakSlice.actions;
