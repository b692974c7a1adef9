import {
  addDays,
  daysBetween,
  type LocalDate,
  type MonthKey,
  monthOf,
} from '../dates';
import type { Profile } from '../profile';
import { gregorianToHijri, hijriToGregorian } from './hijri';
import {
  type Observance,
  OBSERVANCES,
  type SacredDateKey,
} from './observances';
import { FRIDAY, weekdayOnOrAfter } from './week';

export interface SacredDate {
  key: SacredDateKey;
  nameKey: `calendar.names.${SacredDateKey}`;
  hijriMonth: number;
  hijriDay: number;
  isNight: boolean;
  /** The day on which it begins: for a night, the day before `daytimeDate`. */
  gregorianDate: LocalDate;
  /** The day that bears its Hijri date. */
  daytimeDate: LocalDate;
  /** 0 until it is over, which for a night is after midnight. Negative from then on. */
  daysLeft: number;
}

type Choices = Pick<
  Profile,
  'countryCode' | 'hijriCorrection' | 'showsAllSacredDates'
>;

interface Clock {
  today: LocalDate;
  tonight: LocalDate;
}

const daytimeDateOf = (
  { month, day }: Observance,
  year: number,
  { countryCode, hijriCorrection }: Choices,
): LocalDate => {
  const firstOf = (hijriMonth: number) =>
    hijriToGregorian(
      countryCode,
      { year, month: hijriMonth, day: 1 },
      hijriCorrection,
    );
  switch (day) {
    case 'last':
      return addDays(firstOf(month + 1), -1);
    case 'firstFriday':
      return weekdayOnOrAfter(firstOf(month), FRIDAY);
    default:
      return addDays(firstOf(month), day - 1);
  }
};

const sacredDatesOfYear = (
  year: number,
  choices: Choices,
  { today, tonight }: Clock,
): SacredDate[] => {
  const { countryCode, hijriCorrection, showsAllSacredDates } = choices;
  return (Object.entries(OBSERVANCES) as [SacredDateKey, Observance][])
    .filter(
      ([, { isCommon }]) =>
        showsAllSacredDates || !isCommon || isCommon(countryCode),
    )
    .map(([key, observance]) => {
      const daytimeDate = daytimeDateOf(observance, year, choices);
      const hijri = gregorianToHijri(countryCode, daytimeDate, hijriCorrection);
      const isNight = observance.isNight?.(countryCode) ?? false;
      const gregorianDate = addDays(daytimeDate, isNight ? -1 : 0);
      const isTonight = isNight && gregorianDate === tonight;
      return {
        key,
        nameKey: `calendar.names.${key}`,
        hijriMonth: hijri.month,
        hijriDay: hijri.day,
        isNight,
        gregorianDate,
        daytimeDate,
        daysLeft: isTonight ? 0 : daysBetween(today, gregorianDate),
      };
    });
};

const byBeginning = (one: SacredDate, other: SacredDate): number =>
  daysBetween(other.gregorianDate, one.gregorianDate) ||
  Number(one.isNight) - Number(other.isNight);

/** Those of a date's Hijri year and of the year after it. */
const sacredDatesAround = (
  date: LocalDate,
  choices: Choices,
  clock: Clock,
): SacredDate[] => {
  const { year } = gregorianToHijri(
    choices.countryCode,
    date,
    choices.hijriCorrection,
  );
  return [year, year + 1]
    .flatMap(each => sacredDatesOfYear(each, choices, clock))
    .sort(byBeginning);
};

/** The next time that each sacred date comes round, soonest first. */
export const upcomingSacredDates = (
  choices: Choices,
  clock: Clock,
): SacredDate[] =>
  sacredDatesAround(clock.today, choices, clock)
    .filter(date => date.daysLeft >= 0)
    .filter((date, _, all) => date === all.find(({ key }) => key === date.key));

/** Those that begin in a Gregorian month, past or to come. */
export const sacredDatesIn = (
  month: MonthKey,
  choices: Choices,
  clock: Clock,
): SacredDate[] =>
  sacredDatesAround(`${month}-01`, choices, clock).filter(
    date => monthOf(date.gregorianDate) === month,
  );
