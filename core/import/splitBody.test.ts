import fc from 'fast-check';
import { splitBody } from './splitBody';

test('5,000 code points stay in one part', () => {
  expect(splitBody('🌙'.repeat(5000))).toHaveLength(1);
});

test('a long text is split between its paragraphs', () => {
  const paragraphs = ['one '.repeat(900).trim(), 'two '.repeat(900).trim()];
  expect(splitBody(paragraphs.join('\n\n'))).toEqual(paragraphs);
});

test('a text with no spaces is not split inside an emoji', () => {
  const family = '👨‍👩‍👧';
  expect(splitBody(`a${family.repeat(1000)}`).at(-1)).toBe(family);
});

test('every part fits an entry, and no character is lost', () => {
  const run = fc
    .tuple(
      fc.constantFrom('a', 'صَلاة ', '🌙', '\u064E', '. ', '\n', ' '),
      fc.integer({ min: 1, max: 6000 }),
    )
    .map(([text, count]) => text.repeat(count));
  const removeSpaces = text => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(run, { maxLength: 5 }), runs => {
      const parts = splitBody(runs.join(''));
      expect(
        parts.every(part => [...part].length <= 5000 && part.isWellFormed()),
      ).toBe(true);
      expect(removeSpaces(parts.join(''))).toBe(removeSpaces(runs.join('')));
    }),
    { seed: 1, numRuns: 60 },
  );
});
