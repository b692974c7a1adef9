import fc from 'fast-check';
import { MAX_RECENT_VERSES } from '../reflection';
import { DEFAULT_VERSE, isVerseInRange } from '../verse';
import { listVerses, MOODS, resolveVerse, suggestVerse } from './verses';

const verses = listVerses();

test('the list holds at least 80 different verses, all in range', () => {
  expect(new Set(verses.map(verse => JSON.stringify(verse))).size).toBe(
    verses.length,
  );
  expect(verses.length).toBeGreaterThanOrEqual(80);
  expect(verses.every(isVerseInRange)).toBe(true);
});

test.each([
  ['grateful', 'gratitude'],
  ['ordinary', 'ordinaryDay'],
  ['worried', 'worry'],
  ['heavy', 'hardship'],
])('a %s day gets a verse of the theme %s', (mood, theme) => {
  expect(listVerses([], [theme])).toContainEqual(
    suggestVerse([], () => 0.99, mood),
  );
});

test.each(MOODS)('a month of %s days repeats no verse', mood => {
  const recent = [];
  for (let night = 0; night <= MAX_RECENT_VERSES; night++) {
    const verse = suggestVerse(recent, () => 0.5, mood);
    expect(recent).not.toContainEqual(verse);
    recent.push(verse);
  }
});

test('a verse is still suggested once all have been seen', () => {
  expect(suggestVerse(verses, () => 0)).toEqual(verses[0]);
});

test('a resolved verse is listed and not recent', () => {
  fc.assert(
    fc.property(
      fc.subarray(verses, { maxLength: MAX_RECENT_VERSES }),
      fc.constantFrom(...verses, { surah: 2, ayah: 54 }),
      (recent, choice) => {
        const verse = resolveVerse(choice, recent);
        expect(verses).toContainEqual(verse);
        expect(recent).not.toContainEqual(verse);
      },
    ),
    { seed: 6 },
  );
});

test('an unlisted choice becomes 94:5, and a recent one stays in its theme', () => {
  const giving = { surah: 2, ayah: 261 };
  expect(resolveVerse({ surah: 2, ayah: 54 }, [])).toEqual(DEFAULT_VERSE);
  expect(resolveVerse(giving, [])).toEqual(giving);
  expect(resolveVerse(giving, [giving])).toEqual({ surah: 2, ayah: 274 });
});
