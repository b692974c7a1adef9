import {
  DEFAULT_VERSE,
  isVerseInRange,
  type Language,
  type VerseRef,
} from '@muhasabah/core';
import { surahLoaders } from '../../assets/quran';
import { formatsFor } from '../i18n/formats';
import { TURKISH_SURAH_NAMES } from '../i18n/tr/surahNames';

export interface Verse extends VerseRef {
  /** Such as "Ash-Sharh · 94:5". */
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

const openSurahs: Awaited<ReturnType<(typeof surahLoaders)[number]>>[] = [];

/** Loads only the surah that holds the verse. */
export const loadVerse = async (
  ref: VerseRef,
  language: Language,
): Promise<Verse> => {
  const { surah, ayah } = isVerseInRange(ref) ? ref : DEFAULT_VERSE;
  const { arabicName, latinName, verses } = (openSurahs[surah] ??=
    await surahLoaders[surah - 1]!()).default;
  const localizedNames: Partial<Record<Language, string>> = {
    ar: arabicName,
    tr: TURKISH_SURAH_NAMES[surah - 1],
  };
  return {
    surah,
    ayah,
    reference: formatsFor(language).digits(
      `${localizedNames[language] ?? latinName} · ${surah}:${ayah}`,
    ),
    arabic: verses.ar[ayah - 1]!,
    translation: language === 'ar' ? '' : verses[language][ayah - 1]!,
    translator: TRANSLATORS[language],
  };
};

/** Keeps a pause mark on the line of the word that it follows. */
export const withBoundPauseMarks = (arabic: string): string =>
  arabic.replace(/ (?=[\u06D6-\u06DC\u06E9])/g, '\u00A0');
