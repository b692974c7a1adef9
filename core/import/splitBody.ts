import { LIMITS } from '../limits';
import { lengthOf, truncateText } from '../text';

const MAX_LENGTH = LIMITS.bodyLength;
// In UTF-16 units. Any text this long has more than `MAX_LENGTH` code points.
const WINDOW_LENGTH = 2 * MAX_LENGTH + 2;
/** In order of preference. */
const SEPARATORS = ['\n\n', '\n', '. ', ' '];

const findPartLength = (text: string): number => {
  if (text.length <= MAX_LENGTH || lengthOf(text) <= MAX_LENGTH) {
    return text.length;
  }
  for (const separator of SEPARATORS) {
    const index = text.lastIndexOf(separator, MAX_LENGTH - separator.length);
    if (index > MAX_LENGTH / 2) {
      return index + separator.length;
    }
  }
  // `truncateText` returns nothing if one letter's marks exceed the limit.
  return (
    truncateText(text, MAX_LENGTH) ||
    Array.from(text).slice(0, MAX_LENGTH).join('')
  ).length;
};

/** Splits `body` into parts that each fit an entry. Only the white space between them is lost. */
export const splitBody = (body: string): string[] => {
  const parts: string[] = [];
  let start = 0;
  while (start < body.length) {
    const end =
      start + findPartLength(body.slice(start, start + WINDOW_LENGTH));
    parts.push(body.slice(start, end).trim());
    start = end;
  }
  return parts.filter(Boolean);
};
