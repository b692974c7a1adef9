import { addDays, daysBetween, type LocalDate } from '../dates';
import type { Practice } from '../deeds';
import type { Entry } from '../entry';
import type { DateRange } from './dateRange';
import {
  type CalendarSettings,
  getHijriDate,
  getHijriMonthRange,
} from './hijri';
import { MAX_MONTH_DAYS, RAMADAN } from './months';

export interface RamadanSummary {
  nightCount: number;
  /** Night numbers, from 1. */
  writtenNights: number[];
  fastCount: number;
  tarawihCount: number;
}

/** From the evening before the first fast to the day of the last fast. */
export const getRamadanRange = (
  settings: CalendarSettings,
  year: number,
): DateRange => {
  const { from, to } = getHijriMonthRange(settings, { year, month: RAMADAN });
  return { from: addDays(from, -1), to };
};

/** The year of the latest Ramadan that has begun by the evening of `night`. */
export const getLatestRamadanYear = (
  settings: CalendarSettings,
  night: LocalDate,
): number => {
  const { year, month } = getHijriDate(settings, addDays(night, 1));
  return month >= RAMADAN ? year : year - 1;
};

/** An entry holds a day's fast and the night after it, so the fasts lie one date later than the nights. */
export const summarizeRamadan = (
  { from, to }: DateRange,
  entries: readonly Entry[],
): RamadanSummary => {
  const isNight = (date: LocalDate) => from <= date && date < to;
  const isFastDay = (date: LocalDate) => from < date && date <= to;
  const getDates = (matches: readonly Entry[]) =>
    [...new Set(matches.map(entry => entry.localDate))].sort();
  const getPracticeDates = (practice: Practice) =>
    getDates(
      entries.filter(({ deeds }) =>
        deeds.some(deed => deed.practice === practice),
      ),
    );

  const nightCount = Math.min(daysBetween(from, to), MAX_MONTH_DAYS);
  return {
    nightCount,
    writtenNights: getDates(entries)
      .map(date => daysBetween(from, date) + 1)
      .filter(night => night >= 1 && night <= nightCount),
    fastCount: getPracticeDates('fast').filter(isFastDay).length,
    tarawihCount: getPracticeDates('tarawih').filter(isNight).length,
  };
};
