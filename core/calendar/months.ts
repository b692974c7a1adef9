import * as v from 'valibot';

export const hijriMonthSchema = v.object({
  year: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(9999)),
  /** From 1, Muharram, to 12, Dhul-Hijjah. */
  month: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(12)),
});
export type HijriMonth = v.InferOutput<typeof hijriMonthSchema>;

export const RAMADAN = 9;
export const SHAWWAL = 10;

export const MAX_MONTH_DAYS = 30;
export const MEAN_MONTH_DAYS = 29.530588;

/** The day number of month 0, were every month of the mean length. */
const MEAN_EPOCH = -492_149;

/** Months are numbered in one run, from 0 for Muharram of the year 1. */
export const toMonthNumber = ({ year, month }: HijriMonth): number =>
  (year - 1) * 12 + month - 1;

export const toHijriMonth = (monthNumber: number): HijriMonth => {
  const yearsPassed = Math.floor(monthNumber / 12);
  return { year: yearsPassed + 1, month: monthNumber - yearsPassed * 12 + 1 };
};

/** The month whose first day is nearest to this day number. */
export const findNearestMonthNumber = (day: number): number =>
  Math.round((day - MEAN_EPOCH) / MEAN_MONTH_DAYS);
