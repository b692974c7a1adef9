import {
  addDays,
  daysBetween,
  findWeekdayOnOrAfter,
  type LocalDate,
  monthAfter,
  monthOf,
} from '@muhasabah/core';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export interface Span {
  from: LocalDate;
  to: LocalDate;
  /** The chart's bars, each named by what its nights start with: a date or a month. */
  bars: string[];
}

const daysFrom = (from: LocalDate, length: number): Span => ({
  from,
  to: addDays(from, length - 1),
  bars: Array.from({ length }, (_, day) => addDays(from, day)),
});

/** The week, month or year that holds the date. */
export const spanOf = (
  period: Period,
  date: LocalDate,
  firstWeekday: number,
): Span => {
  if (period === 'week') {
    return daysFrom(findWeekdayOnOrAfter(addDays(date, -6), firstWeekday), 7);
  }
  if (period === 'month') {
    const first = `${monthOf(date)}-01`;
    return daysFrom(
      first,
      daysBetween(first, `${monthAfter(monthOf(date))}-01`),
    );
  }
  const year = date.slice(0, 4);
  return {
    from: `${year}-01-01`,
    to: `${year}-12-31`,
    bars: Array.from(
      { length: 12 },
      (_, month) => `${year}-${String(month + 1).padStart(2, '0')}`,
    ),
  };
};
