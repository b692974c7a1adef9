import { compilePhrases, eitherOrder, toClauses } from './phrases';

test('text becomes folded words and clauses', () => {
  expect(toClauses('  I’m SOOO t1red,\r\nself-care 😴 اللَّيْل')).toBe(
    ' im so tired . self care , اليل . ',
  );
});

test('dialect words become standard ones, but only whole words', () => {
  expect(toClauses('Gueee idup, guest')).toBe(' aku hidup , guest . ');
});

test.each([
  ['tea, coffee', 'COFFEEE', 'teapot'],
  ['(hot|iced) tea', 'iced tea', 'mint tea'],
  ['hot [mint] tea', 'hot tea', 'hot black tea'],
  ['pray*', 'praying', 'spray'],
  ['tea <bag>', 'tea bags', 'tea bag'],
  ['{no} tea', 'piano tea', 'no tea'],
  ['made ~ tea', 'made a pot of tea', 'made toast, then tea'],
  ['made [hot|mint]+ tea', 'made hot mint tea', 'made hot black tea'],
  ['{*} tea', 'toast, tea', 'mint tea'],
  [eitherOrder('tea', 'hot|iced'), 'iced mint tea', 'tea, hot toast'],
  ['# cups', '٣ cups', 'two cups'],
  ['tea .', 'tea\nthen bed', 'tea then bed'],
])('"%s" finds "%s" but not "%s"', (phrases, found, passed) => {
  expect(toClauses(found)).toMatch(compilePhrases(phrases));
  expect(toClauses(passed)).not.toMatch(compilePhrases(phrases));
});
