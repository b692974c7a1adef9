import { findMatches, type SearchTerm, truncateText } from '@muhasabah/core';

const MAX_LENGTH = 200;
const CONTEXT_LENGTH = 24;

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

const getExcerptStart = (text: string, terms: SearchTerm[]): number => {
  const matchStart = findMatches(terms, text)[0]?.start ?? 0;
  if (matchStart <= CONTEXT_LENGTH) {
    return 0;
  }
  const spaceIndex = text.indexOf(' ', matchStart - CONTEXT_LENGTH);
  return spaceIndex < 0 ? matchStart : Math.min(spaceIndex + 1, matchStart);
};

/** A few lines of `text`, from just before its first match, split where the matches are. */
export const getExcerpt = (
  text: string,
  terms: SearchTerm[],
): ExcerptPart[] => {
  const line = text.replace(/\s+/g, ' ');
  if (terms.length === 0) {
    return [{ text: truncateText(line, MAX_LENGTH), isMatch: false }];
  }
  const startIndex = getExcerptStart(line, terms);
  const excerpt =
    (startIndex ? '…' : '') + truncateText(line.slice(startIndex), MAX_LENGTH);
  const boundaries = [
    0,
    ...findMatches(terms, excerpt).flatMap(({ start, end }) => [start, end]),
  ];
  return boundaries.map((boundary, index) => ({
    text: excerpt.slice(boundary, boundaries[index + 1]),
    isMatch: index % 2 === 1,
  }));
};
