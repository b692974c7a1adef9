import { dateOfDayNumber, dayNumberOf, type LocalDate } from '../dates';
import { type Corrections, findMonthNumber, getMonthStart } from './correction';
import type { DateRange } from './dateRange';
import {
  type HijriMonth,
  MAX_MONTH_DAYS,
  toHijriMonth,
  toMonthNumber,
} from './months';

export interface HijriDate extends HijriMonth {
  day: number;
}

/** The fields of a profile that determine its calendar. */
export interface CalendarSettings {
  countryCode: string;
  hijriCorrections: Corrections;
  showsAllSacredDates: boolean;
}

/** The date on which the daytime of `date` falls. */
export const hijriToGregorian = (
  countryCode: string,
  date: HijriDate,
  corrections: Corrections = 0,
): LocalDate =>
  dateOfDayNumber(
    getMonthStart(countryCode, toMonthNumber(date), corrections) + date.day - 1,
  );

/** The Hijri date of the daytime of `date`. */
export const gregorianToHijri = (
  countryCode: string,
  date: LocalDate,
  corrections: Corrections = 0,
): HijriDate => {
  const dayNumber = dayNumberOf(date);
  const monthNumber = findMonthNumber(countryCode, dayNumber, corrections);
  const start = getMonthStart(countryCode, monthNumber, corrections);
  // A correction that delays a month lengthens the one before it, whose 30th then repeats.
  const day = Math.min(dayNumber - start + 1, MAX_MONTH_DAYS);
  return { ...toHijriMonth(monthNumber), day };
};

/** The dates of the first and the last daytime of `month`. */
export const getHijriMonthRange = (
  { countryCode, hijriCorrections }: CalendarSettings,
  month: HijriMonth,
): DateRange => {
  const monthNumber = toMonthNumber(month);
  const start = getMonthStart(countryCode, monthNumber, hijriCorrections);
  const end = getMonthStart(countryCode, monthNumber + 1, hijriCorrections);
  return { from: dateOfDayNumber(start), to: dateOfDayNumber(end - 1) };
};

export const getHijriDate = (
  { countryCode, hijriCorrections }: CalendarSettings,
  date: LocalDate,
): HijriDate => gregorianToHijri(countryCode, date, hijriCorrections);

/** The 30th becomes the 29th where last year's month was short. */
export const subtractHijriYear = (
  settings: CalendarSettings,
  date: LocalDate,
): LocalDate => {
  const { year, month, day } = getHijriDate(settings, date);
  const { from, to } = getHijriMonthRange(settings, { year: year - 1, month });
  return dateOfDayNumber(
    Math.min(dayNumberOf(from) + day - 1, dayNumberOf(to)),
  );
};
