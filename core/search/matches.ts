import { MAX_AFFIX_LENGTH, PREFIX, SUFFIX } from './affixes';
import { toSearchText } from './fold';
import { parseQuery, type SearchTerm, type TermForm } from './query';

// Search text has no capitals or accents, and only Latin and Arabic forms need word boundaries.
const LEADING_LETTERS = /^[a-zء-ي]*/;
const TRAILING_LETTERS = /[a-zء-ي]*$/;

/** The start of the match of `form` at `index`, with its prefix. -1 if `form` cannot stand there. */
const getMatchStart = (text: string, form: TermForm, index: number): number => {
  if (form.position === 'anywhere') {
    return index;
  }
  const end = index + form.text.length;
  const before = text.substring(index - MAX_AFFIX_LENGTH - 1, index);
  const after = text.substring(end, end + MAX_AFFIX_LENGTH + 1);
  const [prefix] = TRAILING_LETTERS.exec(before)!;
  const isValid =
    PREFIX.test(prefix) &&
    (form.position === 'wordStart' ||
      SUFFIX.test(LEADING_LETTERS.exec(after)![0]));
  return isValid ? index - prefix.length : -1;
};

const findForm = (text: string, form: TermForm, fromIndex: number): number => {
  let index = text.indexOf(form.text, fromIndex);
  while (index >= 0 && getMatchStart(text, form, index) < 0) {
    index = text.indexOf(form.text, index + 1);
  }
  return index;
};

/** Three letters that every form has, or an empty string. */
const findCommonPart = (term: SearchTerm): string => {
  const { text } = term[0]!;
  const parts = Array.from({ length: text.length - 2 }, (_, index) =>
    text.slice(index, index + 3),
  );
  return parts.find(part => term.every(form => form.text.includes(part))) ?? '';
};

/** `searchText` must come from `toSearchText`. */
export const hasTerm = (searchText: string, term: SearchTerm): boolean => {
  for (const form of term) {
    if (findForm(searchText, form, 0) >= 0) {
      return true;
    }
  }
  return false;
};

/** `hasTerm` for many texts. One scan rejects most of them, however many forms `term` has. */
export const createTermMatcher = (term: SearchTerm) => {
  const commonPart = findCommonPart(term);
  return (searchText: string): boolean =>
    searchText.includes(commonPart) && hasTerm(searchText, term);
};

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
