import { foldText } from '@muhasabah/core';

// "And", "so", "with", "for" and "the" are written onto the next word.
export const ARABIC_PREFIX = '[وف]?(?:[بع]?ال|لل|[بل])?';

// Left alone, the sign in "33x" would read as the Malay shorthand for "not".
const UNSPOKEN = /'|(?<=\d)x\b/g;

/** Folded words with one space between them: the form that every pattern here reads. */
export const plain = (text: string): string =>
  (
    foldText(text)
      .replace(UNSPOKEN, '')
      .match(/\p{L}[\p{L}\d]*|\d+/gu) ?? []
  ).join(' ');

/** Matches whole words of plain text. Lists are comma-separated patterns, and `*` is any ending. */
export const anyOf = (...lists: string[]): RegExp => {
  const patterns = foldText(lists.join(', '))
    .replaceAll('*', '\\S*')
    .split(/,\s+/);
  return new RegExp(`(?<!\\S)${ARABIC_PREFIX}(?:${patterns.join('|')})(?!\\S)`);
};

/** Each keeps the space after it, so joining them gives the text back. */
export const sentencesOf = (text: string): string[] =>
  text.split(/(?=\S)(?<=[.!?؟…]["”»)]?\s+|\n)/);

export const isQuestion = (sentence: string): boolean => /[?؟]/.test(sentence);
