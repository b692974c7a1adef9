import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/slice';
import { deviceSlice } from './device';
import { diarySlice } from './diary/slice';
import { draftsSlice } from './drafts/slice';
import { entitlementSlice } from './entitlement';
import { noticesSlice } from './notices';
import { observanceSlice } from './observance';
import { profileSlice } from './profile';
import { aiCallSlice } from './reflection/aiCall';
import { reflectionSlice } from './reflection/slice';
import { streakSlice } from './streak';
import { syncSlice } from './sync/slice';
import { usageSlice } from './usage';

export const rootReducer = combineSlices(
  accountSlice,
  aiCallSlice,
  deviceSlice,
  diarySlice,
  draftsSlice,
  entitlementSlice,
  noticesSlice,
  observanceSlice,
  profileSlice,
  reflectionSlice,
  streakSlice,
  syncSlice,
  usageSlice,
);
