import { dateOfDayNumber, dayNumberOf, type LocalDate } from '../dates';
import { type HijriMonth, monthNumberOf, monthOfNumber } from './months';
import { monthNumberAt, monthStart } from './monthStarts';

export interface HijriDate extends HijriMonth {
  day: number;
}

/** The date on which that Hijri date's daytime falls. `correction` is days added to every Hijri date. */
export const hijriToGregorian = (
  countryCode: string,
  date: HijriDate,
  correction = 0,
): LocalDate =>
  dateOfDayNumber(
    monthStart(countryCode, monthNumberOf(date)) + date.day - 1 - correction,
  );

/** The Hijri date of that day's daytime. */
export const gregorianToHijri = (
  countryCode: string,
  date: LocalDate,
  correction = 0,
): HijriDate => {
  const day = dayNumberOf(date) + correction;
  const monthNumber = monthNumberAt(countryCode, day);
  return {
    ...monthOfNumber(monthNumber),
    day: day - monthStart(countryCode, monthNumber) + 1,
  };
};

/** The 30th becomes the 29th where last year's month was short. */
export const sameHijriDateLastYear = (
  countryCode: string,
  date: LocalDate,
  correction = 0,
): LocalDate => {
  const { year, month, day } = gregorianToHijri(countryCode, date, correction);
  const lastYear = { year: year - 1, month };
  const monthNumber = monthNumberOf(lastYear);
  const length =
    monthStart(countryCode, monthNumber + 1) -
    monthStart(countryCode, monthNumber);
  return hijriToGregorian(
    countryCode,
    { ...lastYear, day: Math.min(day, length) },
    correction,
  );
};
