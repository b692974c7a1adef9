import { hijriToGregorian } from '@tabby_ai/hijri-converter';
import { MEAN_MONTH_DAYS, toHijriMonth, toMonthNumber } from './months';

const DAY_MS = 86_400_000;

// The converter ends with 1500, and has months of 28 and 31 days before 1365.
const FIRST_MONTH = toMonthNumber({ year: 1365, month: 1 });
const LAST_MONTH = toMonthNumber({ year: 1500, month: 12 });

/** The day number on which a month starts. Mean months carry the calendar on past either end. */
export const getUmmAlQuraMonthStart = (monthNumber: number): number => {
  const known = Math.min(Math.max(monthNumber, FIRST_MONTH), LAST_MONTH);
  const { year, month, day } = hijriToGregorian({
    ...toHijriMonth(known),
    day: 1,
  });
  const firstDay = Date.UTC(year, month - 1, day) / DAY_MS;
  return firstDay + Math.round((monthNumber - known) * MEAN_MONTH_DAYS);
};
