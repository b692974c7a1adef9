import { type Entitlement, FREE_TIER, hasExpired } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clockRead } from './device';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_TIER,
  reducers: {
    entitlementChanged: (
      entitlement,
      { payload }: PayloadAction<Entitlement>,
    ) => {
      Object.assign(entitlement, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(clockRead, (entitlement, { payload: now }) =>
      hasExpired(entitlement, now) ? FREE_TIER : entitlement,
    ),
});

export const { entitlementChanged } = entitlementSlice.actions;
