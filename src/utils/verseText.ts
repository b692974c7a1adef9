import type { Language } from '@muhasabah/core';
import { translatorFor } from '../i18n';
import type { Verse } from './quran';

/** The verse with its reference and translator, one part a line. */
export const formatVerse = (verse: Verse, language: Language): string => {
  const { t } = translatorFor(language);
  const { arabic, translation, reference, translator } = verse;
  const credit = translator && t('entry.translatedBy', { translator });
  return [arabic, translation, reference, credit].filter(Boolean).join('\n');
};
