import { isSmallWord } from './language';
import { ARABIC_PREFIX } from './words';

const ARABIC_STEM = new RegExp(`^${ARABIC_PREFIX}(\\p{sc=Arabic}{3})`, 'u');
const STEM_LENGTH = 4;

// Crude, but it sees through affixes in all five languages: "bantuin" and "membantu" share "bant".
const holdsStemOf = (word: string, other: string) => {
  const stem = ARABIC_STEM.exec(other)?.[1];
  if (stem) {
    return word.includes(stem);
  }
  return other.length < STEM_LENGTH
    ? word === other
    : word.includes(other.slice(0, STEM_LENGTH));
};

export const contentWordsOf = (plainText: string): string[] =>
  [...new Set(plainText.split(' '))].filter(word => word && !isSmallWord(word));

export const isAmong = (words: readonly string[], word: string): boolean =>
  words.some(other => holdsStemOf(word, other) || holdsStemOf(other, word));

/** The share of the words that pass, or 1 when there are none. */
export const shareOf = (
  words: readonly string[],
  passes: (word: string) => boolean,
): number =>
  words.length > 0 ? words.filter(passes).length / words.length : 1;
