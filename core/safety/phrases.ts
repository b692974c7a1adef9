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
  /** The bare subject, which counts unless a `secondHand` phrase belongs to it (see exemptions.ts). */
  subject: string;
  secondHand: string;
  /** Harm of unstated intent, which counts unless an `accident` phrase belongs to it. */
  injury: string;
  accident: string;
  /** Any hurt to the body, which counts only when the message also has a `purpose` phrase. */
  wound: string;
  /** Also outweighs `accident`. */
  purpose: string;
  /** A loosely worded wish to die, which counts unless a `jest` or `piety` phrase belongs to it. */
  dying: string;
  /** Thinking of one's death. Muslims are taught to, so `piety` excuses it from further away. */
  mortality: string;
  jest: string;
  piety: string;
  /** Words such as "then" and "but", which separate an exemption from a phrase. */
  divider: string;
  /** A means or a word of death, which counts only when the message also has a `despair` phrase. */
  hint: string;
  /** Also outweighs `accident`, `jest` and `piety`. */
  despair: string;
}

export type PhraseKind = keyof Vocabulary;

/** Names a list of phrases, so that it can be one part of a longer phrase. */
export const anyOf = (phrases: string): string => `(${phrases.trim()})`;

/** Two parts near each other, whichever comes first. */
export const eitherOrder = (one: string, other: string): string =>
  `((${one}) ~ (${other})|(${other}) ~ (${one}))`;

const REPEATED_LETTER = /([a-z\u0621-\u06D3])\1+/g;
const SENTENCE_END = /[.!?\u061F\u06D4\r\n\u2028\u2029]/;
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

const normalizeSentence = (sentence: string) =>
  sentence
    .split(CLAUSE_END)
    .map(clause => clause.trim().split(/ +/).map(respell).join(' '))
    .filter(Boolean)
    .join(' , ');

/** Folded, standard words with one space around each, a comma between clauses and a full stop after each sentence. */
export const toClauses = (text: string): string => {
  const sentences = fold(text)
    .replace(DISGUISED_VOWEL, sign => VOWELS[sign] ?? sign)
    .replace(/['`*]/g, '')
    .replace(/[-_/"\t]/g, ' ')
    .split(SENTENCE_END)
    .map(normalizeSentence)
    .filter(Boolean);
  return ` ${sentences.join(' . ')} . `;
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
  '*': '[^ .,]*',
  ' ~': '(?: [^ .,]+){0,3}',
  '#': '\\d+',
  '.': '[.,]',
};

/** One expression that finds any of the phrases in the output of `toClauses`. */
export const compilePhrases = (phrases: string): RegExp => {
  const source = fold(phrases.trim())
    .replace(/\s*[,\n]\s*/g, '|')
    .replace(/ [[<~]|\} |\]\+|[({\]>*#.]/g, sign => NOTATION[sign] ?? sign);
  return new RegExp(` (?:${source})(?= )`, 'g');
};
