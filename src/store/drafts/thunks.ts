import {
  addVersion,
  cleanText,
  type EntryContent,
  getLiveStreak,
  getTotalPoints,
  isLaterArrival,
  type Language,
  NO_VERSE,
} from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { loadVerse } from '../../utils/quran';
import { getEntryKey, hasKey } from '../diary/keys';
import { type StoredEntry, toLocalEntry } from '../diary/storedEntry';
import {
  changeEntry,
  getEditTime,
  readNightEntries,
  setFavourite,
} from '../diary/thunks';
import { entrySaved } from '../events';
import { refreshStreak } from '../streakReplay';
import { deleteEntry } from '../trash/thunks';
import type { AsyncThunk, RootState } from '../types';
import { findSaveProblem, getKeptDeeds, isJoinedInto } from './rules';
import type { Draft } from './slice';

const loadVerseFields = async ({ verse }: Draft, language: Language) => {
  if (!verse) {
    return NO_VERSE;
  }
  const { surah, ayah, arabic, translation } = await loadVerse(verse, language);
  return {
    verseSurah: surah,
    verseAyah: ayah,
    verseArabic: arabic,
    verseTranslation: translation,
  };
};

const buildContent = async (
  draft: Draft,
  language: Language,
): Promise<EntryContent> => {
  const deeds = getKeptDeeds(draft).map(({ quote: _quote, ...deed }) => deed);
  return {
    body: cleanText(draft.body),
    intention: cleanText(draft.intention),
    ...(await loadVerseFields(draft, language)),
    totalPoints: getTotalPoints(deeds),
    deeds,
  };
};

/** Carries over the unresolved conflicts of `joinedEntries`, which are about to be deleted. */
const addOtherVersions = (
  entry: StoredEntry,
  joinedEntries: StoredEntry[],
): StoredEntry => ({
  ...entry,
  otherVersions: [
    ...entry.otherVersions,
    ...joinedEntries
      .flatMap(joined => joined.otherVersions)
      .map(version => ({ ...version, id: createId() })),
  ],
});

const selectLiveStreak = ({ streak, device }: RootState) =>
  getLiveStreak(streak, device.tonight);

/** Rejects, and keeps the draft, unless the entry is on disk. */
export const saveDraft =
  (id: string): AsyncThunk =>
  async (dispatch, getState, { services }) => {
    const before = getState();
    const draft = before.drafts[id];
    if (!draft || findSaveProblem(draft)) {
      return;
    }
    const { sessionId, localDate, monthKey, baseVersionId } = draft;
    const key = getEntryKey(draft);
    const content = await buildContent(draft, before.profile.language);
    const nightEntries = await dispatch(readNightEntries(localDate));
    const joinedEntries = nightEntries.filter(entry =>
      isJoinedInto(draft, entry),
    );

    await dispatch(
      changeEntry(key, stored => {
        if (!getState().drafts[id]) {
          return undefined;
        }
        const updatedAt = dispatch(getEditTime(stored?.updatedAt));
        if (stored) {
          return addVersion(
            addOtherVersions(stored, joinedEntries),
            { id: createId(), updatedAt, content },
            baseVersionId ? [baseVersionId] : [],
          );
        }
        const entry = toLocalEntry({
          id,
          sessionId,
          localDate,
          monthKey,
          ...content,
          updatedAt,
          imported: false,
          favourite: false,
          deleted: false,
        });
        return {
          ...addOtherVersions(entry, joinedEntries),
          deviceCopy: isLaterArrival(entry, nightEntries),
        };
      }),
    );
    // A concurrent save of this draft, or a sign-out, has already removed it.
    if (!getState().drafts[id]) {
      return;
    }
    const completesSession =
      sessionId !== null && !hasKey(before.diary.keys, key);
    dispatch(entrySaved({ id, monthKey, completesSession }));
    dispatch(refreshStreak(localDate));
    if (joinedEntries.some(entry => entry.favourite)) {
      await dispatch(setFavourite(key, true));
    }
    for (const entry of joinedEntries) {
      await dispatch(deleteEntry(getEntryKey(entry)));
    }

    services.haptics.saved();
    if (selectLiveStreak(getState()) > selectLiveStreak(before)) {
      services.haptics.streakGained();
    }
  };
