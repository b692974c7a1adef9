import fc from 'fast-check';
import { DEFAULT_VERSE, isVerseInRange } from '../verse';
import { listedVerses, settleVerse, suggestVerse } from './verses';

const verses = listedVerses();

test('the list holds at least 80 different verses, all in range', () => {
  expect(new Set(verses.map(verse => JSON.stringify(verse))).size).toBe(
    verses.length,
  );
  expect(verses.length).toBeGreaterThanOrEqual(80);
  expect(verses.every(isVerseInRange)).toBe(true);
});

test('a suggested or settled verse is listed and not recent', () => {
  fc.assert(
    fc.property(
      fc.subarray(verses, { maxLength: 30 }),
      fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
      fc.constantFrom(...verses, { surah: 2, ayah: 54 }),
      (recent, draw, choice) => {
        for (const verse of [
          suggestVerse(recent, () => draw),
          settleVerse(choice, recent),
        ]) {
          expect(verses).toContainEqual(verse);
          expect(recent).not.toContainEqual(verse);
        }
      },
    ),
    { seed: 6 },
  );
});

test('a verse is still suggested once all have been seen', () => {
  expect(suggestVerse(verses, () => 0)).toEqual(verses[0]);
});

test('an unlisted choice becomes 94:5, and a recent one stays in its theme', () => {
  const giving = { surah: 2, ayah: 261 };
  expect(settleVerse({ surah: 2, ayah: 54 }, [])).toEqual(DEFAULT_VERSE);
  expect(settleVerse(giving, [])).toEqual(giving);
  expect(settleVerse(giving, [giving])).toEqual({ surah: 2, ayah: 274 });
});
