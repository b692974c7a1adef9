import { countSession, type Usage } from '@muhasabah/core';
import { createSlice } from '@reduxjs/toolkit';
import { sessionCompleted } from './events';

const initialState: Usage = {};

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(sessionCompleted, (usage, { payload }) =>
      countSession(usage, payload.monthKey),
    ),
});
