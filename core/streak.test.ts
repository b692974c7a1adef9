import fc from 'fast-check';
import { addDays } from './dates';
import { getLiveStreak, NO_STREAK, replayStreak } from './streak';

const TONIGHT = '2027-01-07';
const THREE = { current: 3, longest: 5, lastDate: '2027-01-06' };

test.each([
  [
    'tonight adds one',
    [TONIGHT],
    { current: 4, longest: 5, lastDate: TONIGHT },
  ],
  ['the same night again changes nothing', ['2027-01-06'], THREE],
  ['an earlier night resets nothing', ['2026-12-20'], THREE],
  [
    'the night before the run lengthens it',
    ['2027-01-03'],
    { ...THREE, current: 4 },
  ],
  [
    'a gap starts again',
    ['2027-01-08'],
    { current: 1, longest: 5, lastDate: '2027-01-08' },
  ],
  ['a night beyond tomorrow is ignored', ['2027-01-09'], THREE],
])('%s', (_, nights, expected) => {
  expect(replayStreak(THREE, nights, TONIGHT)).toEqual(expected);
});

test('a lapsed streak shows as 0', () => {
  expect([
    getLiveStreak(THREE, TONIGHT),
    getLiveStreak(THREE, '2027-01-08'),
  ]).toEqual([3, 0]);
});

test('nights that arrive in any order give what saving them night by night would', () => {
  const nightsBack = fc.array(
    fc.nat(25).map(back => addDays(TONIGHT, -back)),
    { maxLength: 30 },
  );
  fc.assert(
    fc.property(nightsBack, nights => {
      const expected = [...new Set(nights)].sort().reduce((streak, night) => {
        const current =
          streak.lastDate === addDays(night, -1) ? streak.current + 1 : 1;
        return {
          current,
          longest: Math.max(streak.longest, current),
          lastDate: night,
        };
      }, NO_STREAK);
      const replayed = nights.reduce(
        (streak, _, index) =>
          replayStreak(streak, nights.slice(0, index + 1), TONIGHT),
        NO_STREAK,
      );
      expect(replayed).toEqual(expected);
    }),
    { seed: 1 },
  );
});
