import {
  cleanText,
  type EntryContent,
  getLiveStreak,
  getTotalPoints,
  type Language,
  type LocalDate,
} from '@muhasabah/core';
import { loadVerse } from '../../utils/quran';
import { getEntryKey, getKeysBetween } from '../diary/keys';
import { toLocalEntry, withoutVersion } from '../diary/storedEntry';
import { changeEntry, getEditTime, refreshStreak } from '../diary/thunks';
import { completeSavedSession } from '../reflection/thunks';
import type { AsyncThunk, RootState } from '../types';
import { canSave, getKeptDeeds } from './rules';
import { type Draft, draftDropped } from './slice';

const savedContentOf = async (
  draft: Draft,
  language: Language,
): Promise<EntryContent> => {
  const verse = await loadVerse(draft.verse, language);
  const deeds = getKeptDeeds(draft);
  return {
    body: cleanText(draft.body),
    intention: cleanText(draft.intention),
    verseSurah: verse.surah,
    verseAyah: verse.ayah,
    verseArabic: verse.arabic,
    verseTranslation: verse.translation,
    totalPoints: getTotalPoints(deeds),
    deeds,
  };
};

const isNightTaken = ({ diary }: RootState, night: LocalDate) =>
  getKeysBetween(diary.keys, night, night).some(
    key => diary.loaded[key]?.deleted === false,
  );

const shownStreak = ({ streak, device }: RootState) =>
  getLiveStreak(streak, device.tonight);

/** Rejects, and keeps the draft, unless the entry is on disk. */
export const saveDraft =
  (id: string): AsyncThunk =>
  async (dispatch, getState, { services }) => {
    const before = getState();
    const draft = before.drafts[id];
    if (!draft || !canSave(draft)) {
      return;
    }
    const { sessionId, localDate, monthKey, baseUpdatedAt } = draft;
    const content = await savedContentOf(draft, before.profile.language);

    await dispatch(
      changeEntry(getEntryKey(draft), stored => {
        if (!getState().drafts[id]) {
          return undefined;
        }
        const entry = {
          id,
          sessionId,
          localDate,
          monthKey,
          ...content,
          deleted: false,
          updatedAt: dispatch(getEditTime(stored)),
        };
        return stored
          ? {
              ...withoutVersion(stored, draft.usedVersionId),
              ...entry,
              baseUpdatedAt,
            }
          : {
              ...toLocalEntry(entry),
              deviceCopy: isNightTaken(getState(), localDate),
            };
      }),
    );
    dispatch(completeSavedSession());
    dispatch(draftDropped(id));
    dispatch(refreshStreak(localDate));

    services.haptics.saved();
    if (shownStreak(getState()) > shownStreak(before)) {
      services.haptics.streakGained();
    }
  };
