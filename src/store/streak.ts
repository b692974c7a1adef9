import { NO_STREAK, type Streak } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const streakSlice = createSlice({
  name: 'streak',
  initialState: NO_STREAK,
  reducers: {
    streakReplayed: (streak, { payload }: PayloadAction<Streak>) => {
      Object.assign(streak, payload);
    },
  },
});

export const { streakReplayed } = streakSlice.actions;
