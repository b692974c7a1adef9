import {
  DEFAULT_VERSE,
  isVerseInRange,
  type Language,
  type VerseRef,
} from '@muhasabah/core';
import { surahLoaders } from '../../assets/quran';
import generatedNames from '../../assets/quran/names.json';
import { getFormats } from '../i18n/formats';
import { INDONESIAN_SURAH_NAMES } from '../i18n/id/surahNames';
import { MALAY_SURAH_NAMES } from '../i18n/ms/surahNames';
import { TURKISH_SURAH_NAMES } from '../i18n/tr/surahNames';

export interface Verse extends VerseRef {
  reference: string;
  arabic: string;
  /** Empty for Arabic readers. */
  translation: string;
  translator: string;
}

export const TRANSLATORS: Record<Language, string> = {
  en: 'Talal Itani, ClearQuran',
  ms: 'Abdullah Basmeih',
  id: 'Kementerian Agama RI',
  ar: '',
  tr: 'Diyanet Vakfı',
};

const SURAH_NAMES: Record<Language, string[]> = {
  ...generatedNames,
  ms: MALAY_SURAH_NAMES,
  id: INDONESIAN_SURAH_NAMES,
  tr: TURKISH_SURAH_NAMES,
};

/** `surah` is 1 to 114. */
export const getSurahName = (surah: number, language: Language): string =>
  SURAH_NAMES[language][surah - 1]!;

/** Such as "Ash-Sharh · 94:5". */
export const formatVerseReference = (
  { surah, ayah }: VerseRef,
  language: Language,
): string => {
  const { digits, joinParts } = getFormats(language);
  return joinParts([getSurahName(surah, language), digits(`${surah}:${ayah}`)]);
};

const openSurahs: Awaited<ReturnType<(typeof surahLoaders)[number]>>[] = [];

/** Loads only the surah that holds the verse. */
export const loadVerse = async (
  ref: VerseRef,
  language: Language,
): Promise<Verse> => {
  const { surah, ayah } = isVerseInRange(ref) ? ref : DEFAULT_VERSE;
  const { verses } = (openSurahs[surah] ??= await surahLoaders[surah - 1]!())
    .default;
  return {
    surah,
    ayah,
    reference: formatVerseReference({ surah, ayah }, language),
    arabic: verses.ar[ayah - 1]!,
    translation: language === 'ar' ? '' : verses[language][ayah - 1]!,
    translator: TRANSLATORS[language],
  };
};

/** Keeps a pause mark on the line of the word that it follows. */
export const withBoundPauseMarks = (arabic: string): string =>
  arabic.replace(/ (?=[\u06D6-\u06DC\u06E9])/g, '\u00A0');
