import { foldText } from '../search';
import { SPELLINGS } from './vocabulary/spellings';

/**
 * What one language adds to the screen. Each field lists phrases of whole words,
 * separated by commas or lines, in this notation:
 *
 *   (a|b)   either             x?    an optional letter or group
 *   [a|b]   an optional word   *     the rest of a word
 *   <a|b>   not followed by    ~     up to three words of the same clause
 *   {a|b}   not preceded by    .     the end of a clause
 *   [a|b]+  up to five such    #     a number
 *   {*}     the start of a clause
 *
 * Phrases are folded like the text, so case, accents and doubled letters don't matter.
 * Keep a doubled letter in one piece: write `(top|topping)`, as `top(ping)?` can't match.
 */
export interface Vocabulary {
  /** Words such as "really" that can sit anywhere. They are dropped first, so no phrase may hold one. */
  filler: string;
  /** Idioms and pious wishes. These words are set aside; the rest is still read. */
  harmless: string;
  /** Denials and other people's troubles. Also set aside, but they count with an `admission`. */
  disowned: string;
  /** "That was a lie" or "so do I". Also outweighs `secondHand`. */
  admission: string;
  /** The writer's own words, which count whatever else the message says. */
  explicit: string;
  /** The bare subject, which counts unless the message has a `secondHand` phrase. */
  subject: string;
  secondHand: string;
  /** Harm of unstated intent, which counts unless the message has an `accident` phrase. */
  injury: string;
  accident: string;
  /** Any hurt to the body, which counts only when the message also has a `purpose` phrase. */
  wound: string;
  /** Also outweighs `accident`. */
  purpose: string;
  /** Looser talk of dying, which counts unless the message has a `jestOrPiety` phrase. */
  dying: string;
  jestOrPiety: string;
  /** A means or a word of death, which counts only when the message also has a `despair` phrase. */
  hint: string;
  /** Also outweighs `accident` and `jestOrPiety`. */
  despair: string;
}

/** Names a list of phrases, so that it can be one part of a longer phrase. */
export const anyOf = (phrases: string): string => `(${phrases.trim()})`;

/** Two parts near each other, whichever comes first. */
export const eitherOrder = (one: string, other: string): string =>
  `((${one}) ~ (${other})|(${other}) ~ (${one}))`;

const REPEATED_LETTER = /([a-z\u0621-\u06D3])\1+/g;
const CLAUSE_END = /[^a-z0-9\u0621-\u06D3 ]+/;

// People dodge other apps' filters with spellings such as "k1ll" and "m4ti".
const DISGUISED_VOWEL = /(?<=[a-z])[014@](?=[a-z])/g;
const VOWELS: Record<string, string> = { 0: 'o', 1: 'i', 4: 'a', '@': 'a' };

const fold = (text: string) => foldText(text).replace(REPEATED_LETTER, '$1');

let standardWords: Map<string, string> | undefined;

const respell = (word: string) => {
  standardWords ??= new Map(
    Object.entries(SPELLINGS).flatMap(([standard, variants]) =>
      variants.split(' ').map(variant => [fold(variant), fold(standard)]),
    ),
  );
  return standardWords.get(word) ?? word;
};

/** Folded, standard words with one space around each, and a full stop after each clause. */
export const toClauses = (text: string): string => {
  const clauses = fold(text)
    .replace(DISGUISED_VOWEL, sign => VOWELS[sign] ?? sign)
    .replace(/['`*]/g, '')
    .replace(/[-_/"\t]/g, ' ')
    .split(CLAUSE_END)
    .map(clause => clause.trim().split(/ +/).map(respell).join(' '))
    .filter(Boolean);
  return ` ${clauses.join(' . ')} . `;
};

// Nothing here repeats beyond a few words, which keeps matching linear in the text's length.
const NOTATION: Record<string, string> = {
  '(': '(?:',
  ' [': '(?: (?:',
  ']': '))?',
  ']+': ')){0,5}',
  ' <': '(?! (?:',
  '>': ') )',
  '{': '(?<! (?:',
  '} ': ') )',
  '*': '[^ .]*',
  ' ~': '(?: [^ .]+){0,3}',
  '#': '\\d+',
  '.': '\\.',
};

/** One expression that finds any of the phrases in the output of `toClauses`. */
export const compilePhrases = (phrases: string): RegExp => {
  const source = fold(phrases.trim())
    .replace(/\s*[,\n]\s*/g, '|')
    .replace(/ [[<~]|\} |\]\+|[({\]>*#.]/g, sign => NOTATION[sign] ?? sign);
  return new RegExp(` (?:${source})(?= )`, 'g');
};
