import {
  type CalendarSettings,
  type DateRange,
  getHijriDate,
  getHijriMonthRange,
  type LocalDate,
} from '@muhasabah/core';
import { type EntryKey, getKeyDate } from '../diary/keys';
import { groupKeysByPeriod } from '../diary/periodKeys';

export type YearKind = 'gregorianYear' | 'hijriYear';

export interface DiaryYear extends DateRange {
  year: number;
}

const getGregorianYear = (date: LocalDate): DiaryYear => {
  const year = Number(date.slice(0, 4));
  return { year, from: `${year}-01-01`, to: `${year}-12-31` };
};

const getHijriYear = (
  date: LocalDate,
  settings: CalendarSettings,
): DiaryYear => {
  const { year } = getHijriDate(settings, date);
  return {
    year,
    from: getHijriMonthRange(settings, { year, month: 1 }).from,
    to: getHijriMonthRange(settings, { year, month: 12 }).to,
  };
};

/** The years that have a key, newest first. */
export const getDiaryYears = (
  keys: EntryKey[],
  kind: YearKind,
  settings: CalendarSettings,
): DiaryYear[] => {
  const getYear = (date: LocalDate) =>
    kind === 'hijriYear'
      ? getHijriYear(date, settings)
      : getGregorianYear(date);
  return groupKeysByPeriod(keys, date => getYear(date).from).map(period =>
    getYear(getKeyDate(period.keys[0]!)),
  );
};
