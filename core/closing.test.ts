import * as v from 'valibot';
import { repairedClosingSchema } from './closing';

const repair = parts =>
  v.parse(repairedClosingSchema, { deeds: [], diary: 'A day.', ...parts });

test.each([
  [0, 1],
  [-5, 1],
  [900, 50],
  [7.6, 8],
  ['12', 12],
  [null, 15],
  ['many', 15],
])('%j points become %i', (points, expected) => {
  expect(
    repair({ deeds: [{ category: 'Sadaqah', description: 'Gave', points }] })
      .deeds,
  ).toMatchObject([
    { category: 'sadaqah', description: 'Gave', points: expected },
  ]);
});

test.each([
  { surah: 115, ayah: 1 },
  { surah: 1, ayah: 8 },
  { surah: 2.5, ayah: 1 },
  '2:255',
  undefined,
])('verse %j becomes 94:5', verse => {
  expect(repair({ verse }).verse).toEqual({ surah: 94, ayah: 5 });
});

test('an entry over the length limit is kept whole', () => {
  const diary = '🌙'.repeat(6000);
  expect(repair({ diary }).diary).toBe(diary);
});

test('a long description is truncated, and an unknown category becomes other', () => {
  const { deeds } = repair({
    deeds: [{ category: 'fasting', description: 'x'.repeat(200), points: 10 }],
  });
  expect(deeds).toMatchObject([
    { category: 'other', description: 'x'.repeat(120) },
  ]);
});

test('quote, practice and unsupportedSentences are kept', () => {
  const closing = {
    deeds: [
      {
        category: 'salah',
        practice: 'fajr',
        description: 'Fajr',
        points: 10,
        quote: 'all five',
      },
    ],
    unsupportedSentences: ['A day.'],
  };
  expect(repair(closing)).toMatchObject(closing);
});

test.each([{ diary: ' ' }, { deeds: 'none' }, { deeds: [7] }])(
  '%j is refused',
  parts => {
    expect(() => repair(parts)).toThrow();
  },
);
