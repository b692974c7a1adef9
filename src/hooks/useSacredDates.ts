import {
  getMonthSacredDates,
  getUpcomingSacredDates,
  type MonthKey,
  type SacredDate,
} from '@muhasabah/core';
import { useMemo } from 'react';
import { useAppSelector } from './useStore';

/** The user's sacred dates, soonest first: those of a month, or else all that are to come. */
export const useSacredDates = (month?: MonthKey): SacredDate[] => {
  const profile = useAppSelector(state => state.profile);
  const today = useAppSelector(state => state.device.today);
  const tonight = useAppSelector(state => state.device.tonight);
  return useMemo(
    () =>
      month
        ? getMonthSacredDates(month, profile, { today, tonight })
        : getUpcomingSacredDates(profile, { today, tonight }),
    [month, profile, today, tonight],
  );
};
