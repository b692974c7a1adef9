import { findMatches, truncateText } from '@muhasabah/core';

const LENGTH = 200;
const LEAD = 24;

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** A few lines of the text, from just before its first match, split where the matches are. */
export const excerptOf = (text: string, query: string): ExcerptPart[] => {
  const flat = text.replace(/\s+/g, ' ');
  const firstMatch = findMatches(query, flat)[0]?.start ?? 0;
  const from =
    firstMatch > LEAD ? flat.lastIndexOf(' ', firstMatch - LEAD) + 1 : 0;
  const shown = (from ? '…' : '') + truncateText(flat.slice(from), LENGTH);

  const cuts = [
    0,
    ...findMatches(query, shown).flatMap(({ start, end }) => [start, end]),
  ];
  return cuts.map((cut, index) => ({
    text: shown.slice(cut, cuts[index + 1]),
    isMatch: index % 2 === 1,
  }));
};
