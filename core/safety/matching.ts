import type { Span } from './exemptions';
import { compilePhrases, type PhraseKind } from './phrases';
import { arabic } from './vocabulary/arabic';
import { arabizi } from './vocabulary/arabizi';
import { english } from './vocabulary/english';
import { indonesian } from './vocabulary/indonesian';
import { malay } from './vocabulary/malay';
import { turkish } from './vocabulary/turkish';

/** Work that yields between patterns, so that a caller can spread it over several tasks. */
export type Steps<Result> = Generator<void, Result, void>;

const LATIN_VOCABULARIES = [english, malay, indonesian, arabizi, turkish];

const getVocabularies = (text: string) => [
  ...(/[a-z]/.test(text) ? LATIN_VOCABULARIES : []),
  ...(/[\u0621-\u06D3]/.test(text) ? [arabic] : []),
];

// One pattern a language, as V8 runs a single huge pattern several times slower.
const patterns = new Map<string, RegExp>();

function* getPattern(phrases: string): Steps<RegExp> {
  let pattern = patterns.get(phrases);
  if (!pattern) {
    yield;
    pattern = compilePhrases(phrases);
    patterns.set(phrases, pattern);
  }
  yield;
  return pattern;
}

const countWords = (text: string) => text.match(/[^ .,]+/g)?.length ?? 0;

export const findSpans = (text: string, pattern: RegExp): Span[] => {
  const spans: Span[] = [];
  let [offset, start] = [0, 0];
  for (const match of text.matchAll(pattern)) {
    start += countWords(text.slice(offset, match.index));
    offset = match.index;
    spans.push({ start, end: start + countWords(match[0]) });
  }
  return spans;
};

export function* findPhrases(
  readings: string[],
  kind: PhraseKind,
): Steps<Span[]> {
  const spans: Span[] = [];
  for (const text of readings) {
    for (const vocabulary of getVocabularies(text)) {
      spans.push(...findSpans(text, yield* getPattern(vocabulary[kind])));
    }
  }
  return spans;
}

export function* replacePhrases(
  text: string,
  kind: PhraseKind,
  replacement: string,
): Steps<string> {
  let result = text;
  for (const vocabulary of getVocabularies(text)) {
    result = result.replace(yield* getPattern(vocabulary[kind]), replacement);
  }
  return result;
}
