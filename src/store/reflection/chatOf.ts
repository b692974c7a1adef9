import { type Chat, getOccasions, getVerse } from '@muhasabah/core';
import { findIntention, readRecentEntries } from '../diary/recent';
import type { AsyncThunk } from '../types';
import type { Session } from './session';

/** All that leaves the phone for a reflection. The About screen lists it for the user. */
export const chatOf =
  ({ messages, localDate }: Session): AsyncThunk<Chat> =>
  async (dispatch, getState) => {
    const { profile } = getState();
    const recent = await dispatch(readRecentEntries());
    return {
      language: profile.language,
      messages: messages.map(({ role, text }) => ({ role, text })),
      name: profile.displayName,
      addressForm: profile.addressForm,
      occasions: getOccasions(
        profile.countryCode,
        localDate,
        profile.hijriCorrection,
      ),
      intention: findIntention(localDate, recent),
      recentVerses: recent.flatMap(entry => getVerse(entry) ?? []),
    };
  };
