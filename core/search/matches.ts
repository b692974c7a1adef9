import { toSearchText } from './fold';
import { parseQuery, type SearchTerm, type TermForm } from './query';

// What is written onto the front of a word: the article, a conjunction or a preposition.
const WORD_PREFIX = /^(?:al|[وف]?(?:[بك]?ال|لل|[بكل])?)$/;
const MAX_PREFIX_LENGTH = 4;

// Search text has no capitals or accents, and only Latin and Arabic forms need word boundaries.
const isWordCharacter = (character = ''): boolean =>
  (character >= 'a' && character <= 'z') ||
  (character >= '0' && character <= '9') ||
  (character >= 'ء' && character <= 'ي');

/** The start of the match of `form` at `index`, with its prefix. -1 if `form` cannot stand there. */
const getMatchStart = (text: string, form: TermForm, index: number): number => {
  if (form.position === 'anywhere') {
    return index;
  }
  const end = index + form.text.length;
  if (form.position === 'wholeWord' && isWordCharacter(text[end])) {
    return -1;
  }
  let start = index;
  while (
    index - start <= MAX_PREFIX_LENGTH &&
    isWordCharacter(text[start - 1])
  ) {
    start--;
  }
  return WORD_PREFIX.test(text.slice(start, index)) ? start : -1;
};

const findForm = (text: string, form: TermForm, fromIndex: number): number => {
  let index = text.indexOf(form.text, fromIndex);
  while (index >= 0 && getMatchStart(text, form, index) < 0) {
    index = text.indexOf(form.text, index + 1);
  }
  return index;
};

/** `searchText` must come from `toSearchText`. */
export const hasTerm = (searchText: string, term: SearchTerm): boolean =>
  term.some(form => findForm(searchText, form, 0) >= 0);

export const hasWholeTerm = (searchText: string, term: SearchTerm): boolean =>
  hasTerm(
    searchText,
    term.map(({ text }) => ({ text, position: 'wholeWord' })),
  );

/** True when `text` has every word of `query`, in any order. */
export const matchesSearch = (query: string, text: string): boolean => {
  const searchText = toSearchText(text);
  return parseQuery(query).every(term => hasTerm(searchText, term));
};

export interface Match {
  start: number;
  end: number;
}

/** The ranges of `terms` in the original `text`: in order, and never overlapping. */
export const findMatches = (terms: SearchTerm[], text: string): Match[] => {
  const searchText = toSearchText(text);
  const isMatched = new Array<boolean>(searchText.length).fill(false);
  for (const form of terms.flat()) {
    let index = findForm(searchText, form, 0);
    while (index >= 0) {
      const start = getMatchStart(searchText, form, index);
      isMatched.fill(true, start, index + form.text.length);
      index = findForm(searchText, form, index + 1);
    }
  }

  const matches: Match[] = [];
  const lastMatchedIndex = isMatched.lastIndexOf(true);
  let openMatch: Match | undefined;
  let searchIndex = 0;
  // A letter is marked together with its vowel marks.
  for (const { 0: letter, index } of text.matchAll(/[^]\p{M}*/gu)) {
    if (searchIndex > lastMatchedIndex) {
      break;
    }
    const { length } = toSearchText(letter);
    if (isMatched.slice(searchIndex, searchIndex + length).includes(true)) {
      if (!openMatch) {
        openMatch = { start: index, end: index };
        matches.push(openMatch);
      }
      openMatch.end = index + letter.length;
    } else if (length > 0) {
      openMatch = undefined;
    }
    searchIndex += length;
  }
  return matches;
};
