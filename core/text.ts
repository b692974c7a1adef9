import * as v from 'valibot';

export type Direction = 'ltr' | 'rtl';

// PostgreSQL refuses U+0000 and lone surrogates; group 1 captures a valid pair, which is kept.
// No `u` flag: React Native's Babel preset would rewrite it to also match the preceding character.
const UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uFEFF\uD800-\uDFFF]/g;
const NEEDS_CLEANING = /[\0\r\uFEFF\uD800-\uDFFF]/;
// U+2800 is the blank Braille pattern.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
const CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;
const LETTERS = /\p{L}+/gu;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]+/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

export const lengthOf = (text: string): number => Array.from(text).length;

/** Removes unstorable characters, normalizes line endings and trims. Clean text is scanned once. */
export const cleanText = (text: string): string =>
  NEEDS_CLEANING.test(text)
    ? text.replace(UNSTORABLE, '$1').replace(/\r\n?/g, '\n').trim()
    : text.trim();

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

/** The direction of most of the letters, or null when there is no letter. */
export const getTextDirection = (text: string): Direction | null => {
  if (text.search(LETTERS) === -1) {
    return null;
  }
  if (text.search(RIGHT_TO_LEFT) === -1) {
    return 'ltr';
  }
  const letters = text.match(LETTERS)!.join('');
  const ltrCount = letters.replace(RIGHT_TO_LEFT, '').length;
  return ltrCount > letters.length / 2 ? 'ltr' : 'rtl';
};

export type TextProblem = 'empty' | 'tooLong';

const isLongerThan = (text: string, max: number): boolean =>
  text.length > max && lengthOf(text) > max;

/** Validates typed text. Text with no visible character counts as empty. */
export const findTextProblem = (
  text: string,
  max: number,
  min: 0 | 1 = 1,
): TextProblem | null => {
  const clean = cleanText(text);
  if (min === 1 && !VISIBLE.test(clean)) {
    return 'empty';
  }
  return isLongerThan(clean, max) ? 'tooLong' : null;
};

/** Checks only the length, so that stored text with no visible character still opens. */
export const textSchema = (max: number, min: 0 | 1 = 1) =>
  v.pipe(
    v.string(),
    v.description(`${min} to ${max} code points`),
    v.transform(cleanText),
    v.check(text => text.length >= min && !isLongerThan(text, max)),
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
