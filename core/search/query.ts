import { foldText, toSearchText } from './fold';
import { SPELLING_GROUPS } from './spellings';

/** One way to write a query word, and where in a word of the text it may stand. */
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
// A shorter spelling occurs inside unrelated words, as "asar" does in "pasar".
const MIN_INFIX_LENGTH = 5;

const trimPunctuation = (word: string): string => {
  const isKept = word.split('').map(character => !PUNCTUATION.test(character));
  return word.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1);
};

const getSpellingForms = (word: string): TermForm[] => {
  const exactGroup = SPELLING_GROUPS.find(group => group.includes(word));
  if (exactGroup) {
    return exactGroup.map(text => ({
      text,
      position: text.length < MIN_INFIX_LENGTH ? 'wholeWord' : 'anywhere',
    }));
  }
  // Keeps the affixes of `word`, so that "berzikir" finds "berdzikir".
  return SPELLING_GROUPS.flatMap(group => {
    const [root] = group
      .filter(text => text.length >= MIN_INFIX_LENGTH && word.includes(text))
      .sort((a, b) => b.length - a.length);
    return root ? group.map(text => word.replace(root, text)) : [];
  }).map(text => ({ text, position: 'anywhere' }));
};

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
