import { foldText, type Language } from '@muhasabah/core';

/** The words of `text`, without case, accents or punctuation. */
export const splitWords = (text: string): string[] =>
  foldText(text)
    .replaceAll("'", '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const normalizeText = (text: string): string =>
  splitWords(text).join(' ');

/** True when `text` holds `phrase` as whole words. Both are normalized. */
export const containsPhrase = (text: string, phrase: string): boolean =>
  phrase !== '' && ` ${text} `.includes(` ${phrase} `);

// A single quotation mark opens only before a word and closes only after one, unlike an apostrophe.
export const QUOTATION =
  /"[^"]+"|[“„][^“”]+[”“]|«[^»]+»|﴿[^﴾]+﴾|\{[^}]+\}|(?<![\p{L}\p{M}\d])['‘]\p{L}.*?['’](?!\p{L})/gu;

// A reference such as "(2:255)" belongs to the sentence before it.
const SENTENCE =
  /[^]+?(?:[.!?؟…]["”’'»﴾)]?(?: \([^()]*\p{N}:\p{N}+\)\.?)?(?:\s+|$)|\n\s*|$)/gu;

/** No sentence ends inside a quotation. Each keeps its trailing whitespace, so joining them restores `text`. */
export const splitSentences = (text: string): string[] => {
  const maskedText = text.replace(QUOTATION, quotation =>
    quotation.replace(/\s/g, '_'),
  );
  return Array.from(maskedText.matchAll(SENTENCE), match =>
    text.slice(match.index, match.index + match[0].length),
  );
};

// Arabic attaches "and", "so", "with", "for" and "the" to the next word.
const ARABIC_PREFIX = '[وف]?(?:[بع]?ال|لل|[بل])?';

/** Matches whole words of normalized text. `lists` hold comma-separated patterns, in which `*` is any ending. */
export const compileWordList = (...lists: string[]): RegExp => {
  const patterns = foldText(lists.join(', '))
    .replaceAll('*', '\\S*')
    .split(/,\s+/);
  return new RegExp(`(?<!\\S)${ARABIC_PREFIX}(?:${patterns.join('|')})(?!\\S)`);
};

// Short enough to match across affixes and corrected spelling in all five languages.
const NGRAM_LENGTH = 4;

/** The ratio of the character n-grams of `text` that occur in `source`. Both are normalized. */
export const getOverlapRatio = (text: string, source: string): number => {
  const ngrams = Array.from(
    { length: Math.max(text.length - NGRAM_LENGTH + 1, 1) },
    (_, index) => text.slice(index, index + NGRAM_LENGTH),
  );
  return ngrams.filter(ngram => source.includes(ngram)).length / ngrams.length;
};

/** True when at least half the letters of `text` are in the script of `language`. */
export const matchesScript = (text: string, language: Language): boolean => {
  const script = language === 'ar' ? /\p{sc=Arabic}/u : /\p{sc=Latin}/u;
  const letters = text.match(/\p{L}/gu) ?? [];
  const matchCount = letters.filter(letter => script.test(letter)).length;
  return matchCount > 0 && matchCount >= letters.length / 2;
};
