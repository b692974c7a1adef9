import fc from 'fast-check';
import { foldText, toSearchText } from './fold';

test('foldText keeps the apostrophes and hyphens that toSearchText removes', () => {
  expect([foldText, toSearchText].map(fold => fold('Al-Qur’ān'))).toEqual([
    "al-qur'an",
    'alquran',
  ]);
});

// Highlighting maps positions back letter by letter, and the index folds many entries at once.
test('a text folds as its characters do one by one', () => {
  const unit = fc.oneof(
    fc.constantFrom(..."İıΣςşأةى\u064E\u0670ﷲﻻ'’-´ß𝐐🌙한 \0a"),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, size: 'medium' }),
      text => toSearchText(text) === Array.from(text, toSearchText).join(''),
    ),
    { seed: 1, numRuns: 500 },
  );
});
