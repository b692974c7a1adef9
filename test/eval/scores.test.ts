import { deedCounts, deedScores } from './scores';

const EXPECTED = {
  salah: 2,
  quran: 1,
  dhikr: 0,
  sadaqah: 0,
  kindness: 0,
  other: 0,
};

test('a surplus in one category does not make up for another, and a failed night misses all', () => {
  const deeds = ['salah', 'salah', 'salah', 'dhikr'].map(category => ({
    category,
  }));
  expect(
    deedScores([deedCounts(EXPECTED, deeds), deedCounts(EXPECTED)]),
  ).toEqual({
    precision: 2 / 4,
    recall: 2 / 6,
    f1: 0.4,
    invented: 2,
    missed: 4,
  });
});
