import * as v from 'valibot';
import {
  cleanText,
  findTextProblem,
  getTextDirection,
  lengthOf,
  parseWholeNumber,
  textSchema,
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

test.each([
  ['ab\uDC00c', 'abc'],
  ['ab\uD83Cc', 'abc'],
  ['🌙\uDF19', '🌙'],
  ['\uD83C🌙', '🌙'],
])('cleaning %j removes only the lone surrogate', (text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test.each([
  ['WhatsApp كلمت أمي اليوم.', 'rtl'],
  ['الحمد لله for a quiet evening', 'ltr'],
  ['بِسْمِ اللَّهِ I started', 'ltr'],
  ['ok ١٢٣٤٥،', 'ltr'],
  ['今天很好', 'ltr'],
  ['١٢ …', null],
])('the direction of "%s" is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

test.each(['\u200B', '\u200F \u2060', '\u3164', '\u2800', '\uFE0F', '\u0007'])(
  'typed text of invisible characters is empty (%#)',
  text => {
    expect(findTextProblem(text, 40)).toBe('empty');
  },
);

test.each(['🌙', '\u200Fعلي', '7'])('"%s" is not empty', text => {
  expect(findTextProblem(text, 40)).toBeNull();
});

test('stored text of invisible characters stays valid', () => {
  expect(v.is(textSchema(40), '\u200B')).toBe(true);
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
