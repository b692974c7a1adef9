import { getHijriDate, getRamadanRange, SHAWWAL } from '@muhasabah/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { getKeysBetween } from './keys';

const EID_WEEK_DAYS = 7;

/** The Hijri year, in the week that begins with Eid al-Fitr. Otherwise null. */
export const selectEidWeekYear = createSelector(
  (state: RootState) => state.profile,
  (state: RootState) => state.device.today,
  (profile, today) => {
    const { year, month, day } = getHijriDate(profile, today);
    return month === SHAWWAL && day <= EID_WEEK_DAYS ? year : null;
  },
);

/** Whether the Ramadan of `hijriYear` is under way, or has an entry or a missed fast. */
export const selectHasRamadan = (
  { device, diary, observance, profile }: RootState,
  hijriYear: number,
): boolean => {
  const { from, to } = getRamadanRange(profile, hijriYear);
  return (
    (from <= device.tonight && device.today <= to) ||
    getKeysBetween(diary.keys, from, to).length > 0 ||
    observance.missedFasts.some(({ year }) => year === hijriYear)
  );
};
