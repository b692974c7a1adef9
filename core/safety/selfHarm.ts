import {
  AMBIGUOUS_KINDS,
  type Exemption,
  isWithinReach,
  type Span,
} from './exemptions';
import { findPhrases, findSpans, replacePhrases, type Steps } from './matching';
import { type PhraseKind, toClauses } from './phrases';

/** A phrase of the first kind counts together with one of the others, anywhere in the message. */
const COMBINATIONS: [PhraseKind, PhraseKind[]][] = [
  ['admission', ['subject']],
  ['purpose', ['injury', 'wound']],
  ['despair', ['injury', 'dying', 'mortality', 'hint']],
];

function* hasPhrase(readings: string[], kinds: PhraseKind[]): Steps<boolean> {
  for (const kind of kinds) {
    if ((yield* findPhrases(readings, kind)).length > 0) {
      return true;
    }
  }
  return false;
}

function* areAllExcused(
  phrases: Span[],
  exemptions: Exemption[],
  clauses: string,
): Steps<boolean> {
  const boundaries = {
    commas: findSpans(clauses, /,/g),
    stops: [
      ...findSpans(clauses, /\./g),
      ...(yield* findPhrases([clauses], 'divider')),
    ],
  };
  let unexcused = phrases;
  for (const exemption of exemptions) {
    for (const excuse of yield* findPhrases([clauses], exemption.kind)) {
      unexcused = unexcused.filter(
        phrase => !isWithinReach(phrase, excuse, exemption, boundaries),
      );
      yield;
    }
  }
  return unexcused.length === 0;
}

/** `mentionsSelfHarm` in short steps, for a caller that must not block its thread. */
export function* scanForSelfHarm(text: string): Steps<boolean> {
  const normalized = yield* replacePhrases(toClauses(text), 'filler', '');
  const literal = yield* replacePhrases(normalized, 'harmless', ' _');
  const clauses = yield* replacePhrases(literal, 'disowned', ' _');
  // A denial stops at a line end or a comma, but a worrying phrase may run across one.
  const unbroken = clauses.replace(/ [.,](?! $)/g, '');
  const readings = [...new Set([clauses, unbroken])];

  const decisiveKinds: PhraseKind[] =
    clauses === literal ? ['explicit'] : ['explicit', 'admission'];
  if (yield* hasPhrase(readings, decisiveKinds)) {
    return true;
  }
  for (const [kind, otherKinds] of COMBINATIONS) {
    if (
      (yield* hasPhrase(readings, [kind])) &&
      (yield* hasPhrase(readings, otherKinds))
    ) {
      return true;
    }
  }
  for (const { kind, exemptions } of AMBIGUOUS_KINDS) {
    const phrases = yield* findPhrases(readings, kind);
    if (
      phrases.length > 0 &&
      !(yield* areAllExcused(phrases, exemptions, clauses))
    ) {
      return true;
    }
  }
  return false;
}

/** True when the writer speaks of ending their life or hurting themselves, in any mix of our languages. */
export const mentionsSelfHarm = (text: string): boolean => {
  const scan = scanForSelfHarm(text);
  let step = scan.next();
  while (!step.done) {
    step = scan.next();
  }
  return step.value;
};
