import {
  type Chat,
  EXCUSED_TOPICS,
  getOccasions,
  getVerse,
  localDateOf,
} from '@muhasabah/core';
import { findIntention, readRecentEntries } from '../diary/recent';
import { selectIsExcused } from '../observance';
import type { AsyncThunk } from '../types';
import type { Session } from './session';

/** All that leaves the phone for a reflection. The About screen lists it for the user. */
export const buildChatRequest =
  ({ messages, localDate, startedAt }: Session): AsyncThunk<Chat> =>
  async (dispatch, getState) => {
    const { profile } = getState();
    const recent = await dispatch(readRecentEntries());
    return {
      language: profile.language,
      messages: messages.map(({ role, text, topic, supportDismissed }) => ({
        role,
        text,
        topic,
        supportDismissed,
      })),
      name: profile.displayName,
      addressForm: profile.addressForm,
      occasions: getOccasions(
        profile.countryCode,
        localDate,
        profile.hijriCorrections,
        profile.showsAllSacredDates,
      ),
      skippedTopics: selectIsExcused(getState(), localDate)
        ? EXCUSED_TOPICS
        : undefined,
      isAboutYesterday: localDate < localDateOf(new Date(startedAt)),
      intention: findIntention(localDate, recent),
      recentVerses: recent.flatMap(entry => getVerse(entry) ?? []),
    };
  };
