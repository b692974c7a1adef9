import { setImmediate } from 'node:timers/promises';
import { type Language, LANGUAGES } from '@muhasabah/core';
import { splitWords } from '../words';

const SURAH_COUNT = 114;

// The fewest consecutive words that count as a passage. Shorter runs occur in everyday speech.
const RUN_LENGTHS: Record<Language, number> = {
  ar: 4,
  tr: 5,
  ms: 6,
  id: 6,
  en: 7,
};
// A verse below its language's run length counts when it is whole and has this many words.
const MIN_RUN_LENGTH = 4;

interface IndexedVerse {
  keyText: string;
  runLength: number;
}

/** Maps a word's key to the verses that hold it, in the Arabic text and the four translations. */
export type QuranIndex = Map<string, IndexedVerse[]>;

/**
 * Reduces the spellings of `word` to one key. The Uthmani script and modern Arabic differ in long
 * vowels, hamza and a doubled lam, and the English translation has "God".
 */
const toKey = (word: string) =>
  word === 'god' ? 'allah' : word.replace(/[اويء]/g, '').replace(/ل+/g, 'ل');

const toKeyText = (keys: string[]) => ` ${keys.join(' ')} `;

// esbuild bundles every file that this pattern matches, so the built server needs no assets.
const readVerses = (surah: number): Record<Language, string[]> =>
  require(`../../../assets/quran/${surah}.json`).verses;

const buildIndex = async (): Promise<QuranIndex> => {
  const index: QuranIndex = new Map();
  // Nine tokens in ten are repeats, and normalizing them is most of the work.
  const keysByToken = new Map<string, string[]>();
  const getTokenKeys = (token: string) => {
    if (!keysByToken.has(token)) {
      keysByToken.set(token, splitWords(token).map(toKey).filter(Boolean));
    }
    return keysByToken.get(token)!;
  };

  const addVerse = (text: string, language: Language) => {
    const keys = text.split(' ').flatMap(getTokenKeys);
    const verse = {
      keyText: toKeyText(keys),
      runLength: Math.min(RUN_LENGTHS[language], keys.length),
    };
    for (const key of keys) {
      const verses = index.get(key) ?? [];
      verses.push(verse);
      index.set(key, verses);
    }
  };

  for (let surah = 1; surah <= SURAH_COUNT; surah++) {
    const verses = readVerses(surah);
    for (const language of LANGUAGES) {
      verses[language].forEach(text => addVerse(text, language));
    }
    // Lets other requests run between surahs.
    await setImmediate();
  }
  return index;
};

let indexPromise: Promise<QuranIndex> | undefined;

/** Builds the index on the first call. */
export const loadQuranIndex = (): Promise<QuranIndex> =>
  (indexPromise ??= buildIndex());

/** The runs of words in `text` that occur in a verse, normalized. */
export const findQuranRuns = (text: string, index: QuranIndex): string[] => {
  const words = splitWords(text).filter(toKey);
  const keys = words.map(toKey);
  const runs: string[] = [];
  for (let start = 0; start + MIN_RUN_LENGTH <= keys.length; start++) {
    const [rarestWordVerses = []] = keys
      .slice(start, start + MIN_RUN_LENGTH)
      .map(key => index.get(key) ?? [])
      .sort((a, b) => a.length - b.length);
    const match = rarestWordVerses.find(
      ({ keyText, runLength }) =>
        runLength >= MIN_RUN_LENGTH &&
        start + runLength <= keys.length &&
        keyText.includes(toKeyText(keys.slice(start, start + runLength))),
    );
    if (match) {
      runs.push(words.slice(start, start + match.runLength).join(' '));
    }
  }
  return runs;
};
