import {
  type CalendarSettings,
  type DateRange,
  getHijriDate,
  getHijriMonthRange,
  getMonthRange,
  getWeekRange,
  listDates,
  type LocalDate,
  monthOf,
} from '@muhasabah/core';

export const PERIOD_KINDS = ['week', 'month', 'hijriMonth', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period extends DateRange {
  kind: PeriodKind;
}

/** The period of that `kind` that contains `date`. */
export const getPeriod = (
  kind: PeriodKind,
  date: LocalDate,
  settings: CalendarSettings,
): Period => {
  switch (kind) {
    case 'week':
      return { kind, ...getWeekRange(settings.countryCode, date) };
    case 'month':
      return { kind, ...getMonthRange(monthOf(date)) };
    case 'hijriMonth':
      return {
        kind,
        ...getHijriMonthRange(settings, getHijriDate(settings, date)),
      };
    case 'year': {
      const year = date.slice(0, 4);
      return { kind, from: `${year}-01-01`, to: `${year}-12-31` };
    }
  }
};

/** The months of a year, or the days of a shorter period. */
export const splitPeriod = (period: Period): DateRange[] =>
  period.kind === 'year'
    ? Array.from({ length: 12 }, (_, index) =>
        getMonthRange(
          `${period.from.slice(0, 4)}-${String(index + 1).padStart(2, '0')}`,
        ),
      )
    : listDates(period).map(date => ({ from: date, to: date }));

/** Gives one text where both ends format alike. */
export const formatRange = (
  { from, to }: DateRange,
  formatDate: (date: LocalDate) => string,
): string => [...new Set([formatDate(from), formatDate(to)])].join(' – ');
