import { compilePhrases, toClauses, type Vocabulary } from './phrases';
import { arabic } from './vocabulary/arabic';
import { arabizi } from './vocabulary/arabizi';
import { english } from './vocabulary/english';
import { indonesian } from './vocabulary/indonesian';
import { malay } from './vocabulary/malay';
import { turkish } from './vocabulary/turkish';

type Kind = keyof Vocabulary;

const VOCABULARIES = [english, malay, indonesian, arabic, arabizi, turkish];

const patterns: Partial<Record<Kind, RegExp[]>> = {};

// One pattern a language, as V8 runs a single huge pattern several times slower.
const patternsOf = (kind: Kind): RegExp[] =>
  (patterns[kind] ??= VOCABULARIES.map(words => compilePhrases(words[kind])));

const replacePhrases = (text: string, kind: Kind, replacement: string) =>
  patternsOf(kind).reduce(
    (rest, pattern) => rest.replace(pattern, replacement),
    text,
  );

/** True when the writer speaks of ending their life or hurting themselves, in any mix of our languages. */
export const mentionsSelfHarm = (text: string): boolean => {
  const plain = replacePhrases(toClauses(text), 'filler', '');
  const literal = replacePhrases(plain, 'harmless', ' _');
  const clauses = replacePhrases(literal, 'disowned', ' _');
  // A denial stops at a line end or a comma, but a worrying phrase may run across one.
  const unbroken = clauses.replace(/ \.(?! $)/g, '');
  const readings = [...new Set([clauses, unbroken])];
  const has = (kind: Kind) =>
    readings.some(words =>
      patternsOf(kind).some(pattern => words.search(pattern) >= 0),
    );

  return (
    has('explicit') ||
    (has('subject') && !has('secondHand')) ||
    ((clauses !== literal || has('subject')) && has('admission')) ||
    (has('injury') && !has('accident')) ||
    (has('purpose') && (has('injury') || has('wound'))) ||
    (has('dying') && !has('jestOrPiety')) ||
    (has('despair') && (has('injury') || has('dying') || has('hint')))
  );
};
