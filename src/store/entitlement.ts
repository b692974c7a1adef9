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
  selectors: {
    selectEntitlement: entitlement =>
      entitlement.isPro ? entitlement : FREE_TIER,
  },
  extraReducers: builder =>
    // An expired plan keeps `expiresAt`, so it returns if the clock was only wrong.
    builder.addCase(clockRead, (entitlement, { payload: now }) => {
      if (entitlement.expiresAt) {
        entitlement.isPro = !hasExpired(entitlement, now);
      }
    }),
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
