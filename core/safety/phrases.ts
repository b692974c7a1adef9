import { foldText } from '../search';

/**
 * What one language adds to the screen. Each field lists phrases of whole words,
 * separated by commas or lines, in this notation:
 *
 *   (a|b)   either             x?    an optional letter or group
 *   [a|b]   an optional word   *     the rest of a word
 *   <a|b>   not followed by    ~     up to three words of the same clause
 *   #       a number           .     the end of a clause
 *
 * Phrases are folded like the text, so case, accents and doubled letters don't matter.
 */
export interface Vocabulary {
  /** Denials, idioms and pious wishes. These words are set aside; the rest is still read. */
  harmless: string;
  /** The writer's own words, which count whatever else the message says. */
  explicit: string;
  /** The bare subject, which counts unless the message has a `secondHand` phrase. */
  subject: string;
  secondHand: string;
  /** Harm of unstated intent, which counts unless the message has an `accident` phrase. */
  injury: string;
  accident: string;
  /** Talk of dying that is often figurative, which counts unless the message has a `banter` phrase. */
  dying: string;
  banter: string;
}

/** Names a list of phrases, so that it can be one part of a longer phrase. */
export const anyOf = (phrases: string): string => `(${phrases.trim()})`;

const REPEATED_LETTER = /([a-z\u0621-\u06D3])\1+/g;
const CLAUSE_END = /[^a-z0-9\u0621-\u06D3 ]+/;

const fold = (text: string) => foldText(text).replace(REPEATED_LETTER, '$1');

/** Folded words with one space around each, and a full stop after each clause. */
export const toClauses = (text: string): string => {
  const clauses = fold(text)
    .replace(/['`*]/g, '')
    .replace(/[-_/"\t]/g, ' ')
    .split(CLAUSE_END)
    .map(clause => clause.trim().replace(/ +/g, ' '))
    .filter(Boolean);
  return ` ${clauses.join(' . ')} . `;
};

// Nothing here repeats beyond a few words, which keeps matching linear in the text's length.
const NOTATION: Record<string, string> = {
  '(': '(?:',
  ' [': '(?: (?:',
  ']': '))?',
  ' <': '(?! (?:',
  '>': ') )',
  '*': '[^ .]*',
  ' ~': '(?: [^ .]+){0,3}',
  '#': '\\d+',
  '.': '\\.',
};

/** One expression that finds any of the phrases in the output of `toClauses`. */
export const compilePhrases = (lists: string[]): RegExp => {
  const source = fold(lists.map(anyOf).join('|'))
    .replace(/\s*[,\n]\s*/g, '|')
    .replace(/ [[<~]|[(\]>*#.]/g, sign => NOTATION[sign] ?? sign);
  return new RegExp(` (?:${source})(?= )`, 'g');
};
