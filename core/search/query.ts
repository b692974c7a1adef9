import { PREFIX, SUFFIX } from './affixes';
import { foldText, toSearchText } from './fold';
import { SPELLING_GROUPS } from './spellings';

/** One way to write a query word, and where in a word it may stand, affixes aside. */
export interface TermForm {
  text: string;
  position: 'anywhere' | 'wordStart' | 'wholeWord';
}

/** A word of the query. It matches a text that has any of its forms. */
export type SearchTerm = TermForm[];

const WORD_SEPARATOR = /[\s,;،؛]+/;
const PUNCTUATION = /\p{P}/u;
const LATIN_ARTICLE = /^(?:al|el|a(?:dh|sh|sy|th|[dnrstz]))-/;
// With the conjunction and the preposition that can be written before it.
const ARABIC_ARTICLE = /^[وف]?(?:[بك]?ال|لل)/;
// A shorter spelling occurs inside unrelated words, as "kuran" does in "kurang".
const MIN_INFIX_LENGTH = 7;

const trimPunctuation = (word: string): string => {
  const isKept = word.split('').map(character => !PUNCTUATION.test(character));
  return word.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1);
};

const hasRoot = (word: string, root: string): boolean => {
  const index = word.indexOf(root);
  return (
    index >= 0 &&
    PREFIX.test(word.slice(0, index)) &&
    SUFFIX.test(word.slice(index + root.length))
  );
};

/** Keeps the affixes of `word`, so that "berzikir" finds "berdzikir". */
const getSpellings = (word: string): string[] => {
  for (const group of SPELLING_GROUPS) {
    const root = group.includes(word)
      ? word
      : group.find(text => hasRoot(word, text));
    if (root) {
      return group.map(text => word.replace(root, text));
    }
  }
  return [];
};

const getSpellingForms = (word: string): TermForm[] =>
  getSpellings(word).map(text => ({
    text,
    position: text.length < MIN_INFIX_LENGTH ? 'wholeWord' : 'anywhere',
  }));

// What looks like an article can belong to the word: "والدتي" must not find "جدتي".
const getStemForms = (stem: string): TermForm[] =>
  stem.length < 2
    ? []
    : [
        { text: stem, position: stem.length > 2 ? 'wordStart' : 'wholeWord' },
        ...getSpellingForms(stem),
      ];

const toTerm = (typedWord: string): SearchTerm => {
  const trimmedWord = trimPunctuation(typedWord);
  const word = toSearchText(trimmedWord);
  const stem = toSearchText(
    trimmedWord.replace(LATIN_ARTICLE, '').replace(ARABIC_ARTICLE, ''),
  );
  const isListed = SPELLING_GROUPS.some(group => group.includes(word));
  const forms: TermForm[] = [
    { text: word, position: 'anywhere' },
    { text: toSearchText(typedWord), position: 'anywhere' },
    {
      text: toSearchText(trimmedWord.replaceAll('-', ' ')),
      position: 'anywhere',
    },
    ...(isListed || stem === word
      ? getSpellingForms(word)
      : getStemForms(stem)),
  ];
  return forms.filter(
    ({ text }, index) =>
      text && forms.findIndex(form => form.text === text) === index,
  );
};

const isWord = (token: string) => token !== 'al' && !!trimPunctuation(token);

/** Punctuation or an article that stands alone is ignored, unless `query` has nothing else. */
export const parseQuery = (query: string): SearchTerm[] => {
  const tokens = foldText(query).split(WORD_SEPARATOR);
  const words = tokens.filter(isWord);
  return [...new Set(words.length > 0 ? words : tokens)]
    .map(toTerm)
    .filter(term => term.length > 0);
};
