import { isSmallWord } from './language';
import { ARABIC_PREFIX } from './words';

const ARABIC_STEM = new RegExp(`^${ARABIC_PREFIX}(\\p{sc=Arabic}{3})`, 'u');
const STEM_LENGTH = 4;

// Crude, but it sees through affixes in all five languages: "bantuin" and "membantu" share "bant".
const stemOf = (word: string) =>
  ARABIC_STEM.exec(word)?.[1] ??
  (word.length < STEM_LENGTH ? ` ${word} ` : word.slice(0, STEM_LENGTH));

export const contentWordsOf = (plainText: string): string[] =>
  [...new Set(plainText.split(' '))].filter(word => word && !isSmallWord(word));

/** Gives a test for a word that the text holds in some form. */
export const wordTest = (plainText: string) => {
  const words = contentWordsOf(plainText);
  const spaced = ` ${words.join(' ')} `;
  const stems = words.map(stemOf);
  return (word: string): boolean =>
    spaced.includes(stemOf(word)) || stems.some(stem => word.includes(stem));
};

/** The share of the words that pass, or 1 when there are none. */
export const shareOf = (
  words: readonly string[],
  passes: (word: string) => boolean,
): number =>
  words.length > 0 ? words.filter(passes).length / words.length : 1;
