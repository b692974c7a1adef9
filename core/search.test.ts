import { findMatches, matchesSearch } from './search';

test.each([
  ['iftar', 'Bu akşam İftar', 'İftar'],
  ['YATSI', 'Camide yatsı', 'yatsı'],
  ['امي', 'مع أُمِّي اليوم', 'أُمِّي'],
  ['صلاه', 'صـــلاةُ الفجر', 'صـــلاةُ'],
  ['cafe', 'A cafe\u0301 nearby', 'cafe\u0301'],
  ["qur'an", 'The Qur’an', 'Qur’an'],
  ['10', '🌙 gave ١٠ riyals', '١٠'],
  ['(a+b)*', 'It was (a+b)* again', '(a+b)*'],
  ['ana', 'banana', 'anana'],
])('%s finds and marks its place in %s', (query, text, marked) => {
  expect(matchesSearch(query, text)).toBe(true);
  expect(
    findMatches(query, text).map(({ start, end }) => text.slice(start, end)),
  ).toEqual([marked]);
});

test('every word must be there, in any order, and signs are plain text', () => {
  expect(
    ['  clinic   MUM ', 'clinic dad', '.*', '\\'].map(query =>
      matchesSearch(query, 'Mum at the clinic'),
    ),
  ).toEqual([true, false, false, false]);
});
