import { type Entry, FORMAT_VERSION, type Profile } from '@muhasabah/core';
import { toEntryRows } from '../../src/store/diary/entryRows';
import { toLocalEntry } from '../../src/store/diary/storedEntry';
import { STATE_ROW } from '../../src/store/persistence/readState';
import { profileSlice } from '../../src/store/profile';
import type { RootState } from '../../src/store/types';

export interface PhoneContents extends Partial<Omit<RootState, 'profile'>> {
  profile?: Partial<Profile>;
  entries?: Entry[];
}

const ONBOARDED: Profile = {
  ...profileSlice.getInitialState(),
  displayName: 'Friend',
  countryCode: 'MY',
  hasSeenChatNotice: true,
  profileComplete: true,
};

/** The rows of a guest's phone after onboarding. */
export const storedRows = ({
  profile,
  entries = [],
  ...slices
}: PhoneContents): Record<string, string> => {
  const state = {
    ...slices,
    profile: { ...ONBOARDED, ...profile },
    _persist: { version: FORMAT_VERSION, rehydrated: true },
  };
  const encoded = Object.entries(state).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  return {
    [STATE_ROW]: JSON.stringify(Object.fromEntries(encoded)),
    ...toEntryRows(entries.map(toLocalEntry)),
  };
};
