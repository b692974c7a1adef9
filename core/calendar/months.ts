export interface HijriMonth {
  year: number;
  /** From 1, Muharram, to 12, Dhul-Hijjah. */
  month: number;
}

export const MEAN_MONTH_DAYS = 29.530588;

/** The day number of month 0, were every month of the mean length. */
const MEAN_EPOCH = -492_149;

/** Months are numbered in one run, from 0 for Muharram of the year 1. */
export const monthNumberOf = ({ year, month }: HijriMonth): number =>
  (year - 1) * 12 + month - 1;

export const monthOfNumber = (monthNumber: number): HijriMonth => {
  const yearsPassed = Math.floor(monthNumber / 12);
  return { year: yearsPassed + 1, month: monthNumber - yearsPassed * 12 + 1 };
};

/** The month whose first day is nearest to this day number. */
export const nearestMonthNumber = (day: number): number =>
  Math.round((day - MEAN_EPOCH) / MEAN_MONTH_DAYS);
