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

// "The orphans and the poor" recurs in many verses, and "كان من قبل أن" is all particles. Neither is a passage.
const STOCK_PHRASE_VERSE_COUNT = 4;
const MAX_PARTICLE_LENGTH = 3;

interface IndexedVerse {
  keyText: string;
  wordCount: number;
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

// An Arabic particle can have an empty key, and a plural such as "orang-orang" counts as one word.
const isIndexedKey = (key: string, keyIndex: number, keys: string[]) =>
  key !== '' && key !== keys[keyIndex - 1];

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
      keysByToken.set(token, splitWords(token).map(toKey));
    }
    return keysByToken.get(token)!;
  };

  const addVerse = (text: string, language: Language) => {
    const keys = text.split(' ').flatMap(getTokenKeys).filter(isIndexedKey);
    if (keys.length < MIN_RUN_LENGTH) {
      return;
    }
    const verse = {
      keyText: toKeyText(keys),
      wordCount: keys.length,
      runLength: Math.min(RUN_LENGTHS[language], keys.length),
    };
    for (const key of new Set(keys)) {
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

/** The word count of the passage that `keys` open with, or 0. */
const measureOpeningRun = (keys: string[], index: QuranIndex): number => {
  const getRunText = (length: number) => toKeyText(keys.slice(0, length));
  const prefix = getRunText(MIN_RUN_LENGTH);
  const [rarestWordVerses = []] = keys
    .slice(0, MIN_RUN_LENGTH)
    .map(key => index.get(key) ?? [])
    .sort((a, b) => a.length - b.length);
  const matches = rarestWordVerses.filter(
    ({ keyText, runLength }) =>
      runLength <= keys.length &&
      keyText.includes(prefix) &&
      keyText.includes(getRunText(runLength)),
  );

  const wholeVerse = matches.find(
    ({ keyText, wordCount }) => keyText === getRunText(wordCount),
  );
  if (wholeVerse) {
    return wholeVerse.wordCount;
  }
  const run = keys.slice(0, matches[0]?.runLength ?? 0);
  const isStockPhrase =
    matches.length >= STOCK_PHRASE_VERSE_COUNT ||
    run.every(key => key.length <= MAX_PARTICLE_LENGTH);
  return isStockPhrase ? 0 : run.length;
};

/** The runs of words in `text` that come from a verse, normalized. */
export const findQuranRuns = (text: string, index: QuranIndex): string[] => {
  const words = splitWords(text);
  const allKeys = words.map(toKey);
  const keys = allKeys.filter(isIndexedKey);
  const wordIndexes = allKeys.flatMap((key, wordIndex) =>
    isIndexedKey(key, wordIndex, allKeys) ? wordIndex : [],
  );
  return wordIndexes
    .map((start, keyIndex) => {
      const length = measureOpeningRun(keys.slice(keyIndex), index);
      return words.slice(start, wordIndexes[keyIndex + length]).join(' ');
    })
    .filter(Boolean);
};
