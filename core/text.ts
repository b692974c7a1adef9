import * as v from 'valibot';

export type Direction = 'ltr' | 'rtl';

// PostgreSQL refuses U+0000 and half a surrogate pair. With the `u` flag, whole pairs don't match.
const UNSTORABLE = /[\0\uFEFF\uD800-\uDFFF]/gu;
const CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;
const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

export const lengthOf = (text: string): number => Array.from(text).length;

export const cleanText = (text: string): string =>
  text.replace(UNSTORABLE, '').replace(/\r\n?/g, '\n').trim();

/** Shortens to `max` code points without splitting an emoji or a letter from its marks. */
export const truncateText = (text: string, max: number): string => {
  if (text.length <= max) {
    return text;
  }
  let room = max;
  for (const cluster of text.matchAll(CLUSTER)) {
    room -= lengthOf(cluster[0]);
    if (room < 0) {
      return text.slice(0, cluster.index);
    }
  }
  return text;
};

/** Reads Arabic, Persian and full-width digits as 0 to 9. */
export const toAsciiDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, digit => String(digit.charCodeAt(0) % 16));

/** The direction of the first letter, or null when there is no letter. */
export const getTextDirection = (text: string): Direction | null => {
  const letter = LETTER.exec(text)?.[0];
  if (!letter) {
    return null;
  }
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
};

export type TextProblem = 'empty' | 'tooLong';

/** The one rule for typed text, shared by forms and schemas. */
export const textProblem = (
  text: string,
  max: number,
  min: 0 | 1 = 1,
): TextProblem | null => {
  const clean = cleanText(text);
  if (clean.length < min) {
    return 'empty';
  }
  return clean.length > max && lengthOf(clean) > max ? 'tooLong' : null;
};

export const textSchema = (max: number, min: 0 | 1 = 1) =>
  v.pipe(
    v.string(),
    v.description(`${min} to ${max} code points`),
    v.check(text => textProblem(text, max, min) === null),
    v.transform(cleanText),
  );

/** A whole number as typed on any keypad, or null when it is not one from `min` to `max`. */
export const parseWholeNumber = (
  text: string,
  min: number,
  max: number,
): number | null => {
  const digits = toAsciiDigits(text)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
};
