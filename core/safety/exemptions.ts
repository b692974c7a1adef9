import type { PhraseKind } from './phrases';

/** Word indexes in a message, with `end` exclusive. Punctuation marks are not words. */
export interface Span {
  start: number;
  end: number;
}

export interface Boundaries {
  commas: Span[];
  /** Sentence ends and `divider` phrases. No exemption reaches across one. */
  stops: Span[];
}

export interface Exemption {
  kind: PhraseKind;
  /** The most words that may stand between the exemption and the phrase in one clause. */
  maxGap: number;
  /** The same limit across a comma. Without it, a comma separates the two. */
  maxGapAcrossComma?: number;
}

const JEST: Exemption = { kind: 'jest', maxGap: 10, maxGapAcrossComma: 8 };

/** Each phrase of these kinds counts unless one of its exemptions belongs to it. */
export const AMBIGUOUS_KINDS: { kind: PhraseKind; exemptions: Exemption[] }[] =
  [
    { kind: 'subject', exemptions: [{ kind: 'secondHand', maxGap: 8 }] },
    {
      kind: 'injury',
      exemptions: [{ kind: 'accident', maxGap: 3, maxGapAcrossComma: 0 }],
    },
    { kind: 'dying', exemptions: [JEST, { kind: 'piety', maxGap: 1 }] },
    {
      kind: 'mortality',
      exemptions: [JEST, { kind: 'piety', maxGap: 12, maxGapAcrossComma: 12 }],
    },
  ];

/** True when `excuse` is close enough to `phrase` to be about it. */
export const isWithinReach = (
  phrase: Span,
  excuse: Span,
  { maxGap, maxGapAcrossComma = -1 }: Exemption,
  { commas, stops }: Boundaries,
): boolean => {
  const gapStart = Math.min(phrase.end, excuse.end);
  const gapEnd = Math.max(phrase.start, excuse.start);
  if (gapEnd < gapStart) {
    return true;
  }
  // "After the gym" is one divider, so it also separates "gym" from what follows.
  const isInGap = ({ end }: Span) => gapStart <= end && end <= gapEnd;
  const coversExcuse = ({ start, end }: Span) =>
    start < excuse.start && excuse.start < end;
  if (stops.some(stop => isInGap(stop) || coversExcuse(stop))) {
    return false;
  }
  return (
    gapEnd - gapStart <= (commas.some(isInGap) ? maxGapAcrossComma : maxGap)
  );
};
