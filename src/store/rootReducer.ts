import { combineSlices } from '@reduxjs/toolkit';
import { deviceSlice } from './device';
import { diarySlice } from './diary/slice';
import { draftsSlice } from './drafts/slice';
import { profileSlice } from './profile';
import { aiCallSlice } from './reflection/aiCall';
import { reflectionSlice } from './reflection/slice';
import { streakSlice } from './streak';
import { usageSlice } from './usage';

export const rootReducer = combineSlices(
  aiCallSlice,
  deviceSlice,
  diarySlice,
  draftsSlice,
  profileSlice,
  reflectionSlice,
  streakSlice,
  usageSlice,
);
