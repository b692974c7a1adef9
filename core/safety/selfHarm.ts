import { compilePhrases, toClauses, type Vocabulary } from './phrases';
import { arabic } from './vocabulary/arabic';
import { arabizi } from './vocabulary/arabizi';
import { english } from './vocabulary/english';
import { indonesian } from './vocabulary/indonesian';
import { malay } from './vocabulary/malay';
import { turkish } from './vocabulary/turkish';

type Kind = keyof Vocabulary;

const VOCABULARIES = [english, malay, indonesian, arabic, arabizi, turkish];

const patterns: Partial<Record<Kind, RegExp>> = {};

const patternOf = (kind: Kind): RegExp =>
  (patterns[kind] ??= compilePhrases(VOCABULARIES.map(words => words[kind])));

/** True when the writer speaks of ending their life or hurting themselves, in any mix of our languages. */
export const mentionsSelfHarm = (text: string): boolean => {
  const clauses = toClauses(text)
    .replace(patternOf('filler'), '')
    .replace(patternOf('harmless'), ' _');
  // A denial stops at a line end or a comma, but a worrying phrase may run across one.
  const unbroken = clauses.replace(/ \.(?! $)/g, '');
  const readings = [...new Set([clauses, unbroken])];
  const has = (kind: Kind) =>
    readings.some(words => words.search(patternOf(kind)) >= 0);

  return (
    has('explicit') ||
    (has('subject') && !has('secondHand')) ||
    (has('injury') && !has('accident')) ||
    (has('dying') && !has('jestOrPiety')) ||
    (has('despair') && (has('injury') || has('dying') || has('hint')))
  );
};
