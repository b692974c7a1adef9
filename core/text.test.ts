import {
  cleanText,
  getTextDirection,
  lengthOf,
  parseWholeNumber,
  truncateText,
} from './text';

test('lengths count code points', () => {
  expect(lengthOf('a🌙')).toBe(2);
});

test('cleaning drops what PostgreSQL refuses and evens out line ends', () => {
  expect(cleanText('\uFEFF a\0b\uD83C\r\n🌙\r ')).toBe('ab\n🌙');
});

test.each([
  ['ab🌙c', 3, 'ab🌙'],
  ['a👍🏽', 2, 'a'],
  ['a👨‍👩‍👧b', 4, 'a'],
  ['🇲🇾🇮🇩', 3, '🇲🇾'],
  ['أُمِّي', 3, 'أُ'],
])('clipping %s to %i gives %s', (text, max, clipped) => {
  expect(truncateText(text, max)).toBe(clipped);
});

test('the first letter decides the direction', () => {
  expect(
    ['5 صلوات today', '"Today" صليت', '١٢ …'].map(getTextDirection),
  ).toEqual(['rtl', 'ltr', null]);
});

test('numbers are read from any keypad', () => {
  const typed = [' 15 ', '١٥', '۱۵', '\u200F１５', '1.5', '51', '', '1e1'];
  expect(typed.map(text => parseWholeNumber(text, 1, 50))).toEqual([
    15,
    15,
    15,
    15,
    null,
    null,
    null,
    null,
  ]);
});
