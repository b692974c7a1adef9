import {
  DEFAULT_DAILY_GOAL,
  DEFAULT_REMINDER_TIME,
  type Profile,
} from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NIL, v4 as newId } from 'uuid';
import { presetCountry } from '../i18n/countries';
import { preferredLanguage } from '../i18n/languages';
import type { Services } from '../services';

const initialState: Profile = {
  id: NIL,
  displayName: '',
  language: 'en',
  theme: 'system',
  countryCode: 'GB',
  reminderTime: DEFAULT_REMINDER_TIME,
  reminderEnabled: true,
  dailyGoal: DEFAULT_DAILY_GOAL,
  hijriCorrections: [],
  showsAllSacredDates: false,
  addressForm: null,
  hasSeenChatNotice: false,
  hasDismissedReminderNotice: false,
  quietMode: false,
  appLock: false,
  profileComplete: false,
  createdAt: new Date(0).toISOString(),
};

export const createProfile = (services: Services): Profile => {
  const { languageCodes, countryCode } = services.locale();
  const language = preferredLanguage(languageCodes);
  return {
    ...initialState,
    id: newId(),
    language,
    countryCode: presetCountry(countryCode, language),
    createdAt: services.now().toISOString(),
  };
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileChanged: (
      profile,
      { payload }: PayloadAction<Partial<Profile>>,
    ) => ({
      ...profile,
      ...payload,
    }),
  },
});

export const { profileChanged } = profileSlice.actions;
