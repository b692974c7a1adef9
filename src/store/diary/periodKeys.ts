import { type LocalDate, type MonthKey, monthOf } from '@muhasabah/core';
import { type EntryKey, getKeyDate, getKeysBetween } from './keys';

export interface PeriodKeys {
  firstDate: LocalDate;
  keys: EntryKey[];
}

/** Splits `keys` into months or years, newest first. `getFirstDate` runs once for each period. */
export const groupKeysByPeriod = (
  keys: EntryKey[],
  getFirstDate: (date: LocalDate) => LocalDate,
): PeriodKeys[] => {
  const periods: PeriodKeys[] = [];
  let index = 0;
  while (index < keys.length) {
    const newestDate = getKeyDate(keys[index]!);
    const firstDate = getFirstDate(newestDate);
    const periodKeys = getKeysBetween(keys, firstDate, newestDate);
    periods.push({ firstDate, keys: periodKeys });
    // A damaged key can fall outside its own period.
    index += Math.max(periodKeys.length, 1);
  }
  return periods;
};

/** The Gregorian months that have a key, newest first. */
export const getMonths = (keys: EntryKey[]): MonthKey[] =>
  groupKeysByPeriod(keys, date => `${monthOf(date)}-01`).map(period =>
    monthOf(period.firstDate),
  );
