import {
  hasTerm,
  type Language,
  LANGUAGES,
  type SearchTerm,
  toSearchText,
  type VerseRef,
} from '@muhasabah/core';
import { getSurahName, loadVerse } from '../../utils/quran';

const WORDS_FOR_SURAH = ['surah', 'sura', 'surat', 'suresi', 'سوره'];

/** One number for a verse, so that entries can be compared by it. */
export const toVerseId = (verse: VerseRef | null): number | null =>
  verse && verse.surah * 1000 + verse.ayah;

export const toVerseRef = (verseId: number): VerseRef => ({
  surah: Math.floor(verseId / 1000),
  ayah: verseId % 1000,
});

interface SearchableVerse {
  /** Such as `94:5`. */
  numbers: string;
  surahNames: string;
  text: string;
}

// The Quran's script writes many an alef as a mark, where a keyboard has the letter.
const toModernSpelling = (arabic: string) =>
  arabic.replace(/و\u0670(?=ة)|ء\u064Eا/g, 'ا').replace(/([^ى])\u0670/g, '$1ا');

const searchableVerses = new Map<string, SearchableVerse>();

const loadSearchableVerse = async (ref: VerseRef, language: Language) => {
  const numbers = `${ref.surah}:${ref.ayah}`;
  let verse = searchableVerses.get(language + numbers);
  if (!verse) {
    const { surah, arabic, translation } = await loadVerse(ref, language);
    const names = LANGUAGES.map(other => getSurahName(surah, other));
    verse = {
      numbers,
      surahNames: toSearchText(names.join('\n')),
      text: toSearchText(
        [arabic, toModernSpelling(arabic), translation].join('\n'),
      ),
    };
    searchableVerses.set(language + numbers, verse);
  }
  return verse;
};

/** Those of `terms` that the verse's text, surah or numbers match. */
export const findVerseTerms = async (
  terms: SearchTerm[],
  ref: VerseRef,
  language: Language,
): Promise<SearchTerm[]> => {
  const { numbers, surahNames, text } = await loadSearchableVerse(
    ref,
    language,
  );
  const nameTerms = terms.filter(term => hasTerm(surahNames, term));
  const exactWords = [
    numbers,
    ...(nameTerms.length > 0 ? WORDS_FOR_SURAH : []),
  ];
  return terms.filter(
    term =>
      nameTerms.includes(term) ||
      term.some(form => exactWords.includes(form.text)) ||
      hasTerm(text, term),
  );
};
