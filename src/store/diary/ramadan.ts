import { getRamadanRange } from '@muhasabah/core';
import type { RootState } from '../types';
import { getKeysBetween } from './keys';

export const selectHasRamadan = (
  { diary, observance, profile }: RootState,
  hijriYear: number,
): boolean => {
  const { from, to } = getRamadanRange(profile, hijriYear);
  return (
    getKeysBetween(diary.keys, from, to).length > 0 ||
    observance.missedFasts.some(({ year }) => year === hijriYear)
  );
};
