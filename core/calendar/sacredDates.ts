import {
  addDays,
  daysBetween,
  type LocalDate,
  type MonthKey,
  monthOf,
} from '../dates';
import type { DateRange } from './dateRange';
import {
  type CalendarSettings,
  getHijriDate,
  getHijriMonthRange,
} from './hijri';
import {
  isRuleVisible,
  SACRED_DATE_RULES,
  type SacredDateKey,
  type SacredDateRule,
} from './sacredDateRules';
import { findWeekdayOnOrAfter, FRIDAY } from './week';

/** A sacred date in one Hijri year. */
export interface Occurrence {
  key: SacredDateKey;
  nameKey: `calendar.names.${SacredDateKey}`;
  hijriMonth: number;
  hijriDay: number;
  isNight: boolean;
  isPeriod: boolean;
  isHistorical: boolean;
  /** The day on which it begins: for a night, the day before `daytimeDate`. */
  gregorianDate: LocalDate;
  /** The day that bears its Hijri date. */
  daytimeDate: LocalDate;
  /** Its last day or, with `endsAtDawn`, the evening of its last night. */
  lastDate: LocalDate;
  endsAtDawn: boolean;
}

/** In the order in which a list shows them. */
const STATUSES = [
  'tonight',
  'today',
  'afterSunset',
  'current',
  'upcoming',
  'past',
] as const;

export interface SacredDate extends Occurrence {
  status: (typeof STATUSES)[number];
  /** 0 until it is over, and negative from then on. */
  daysLeft: number;
}

interface Clock {
  today: LocalDate;
  tonight: LocalDate;
}

const getStatus = (
  { gregorianDate, lastDate, endsAtDawn, isNight, isPeriod }: Occurrence,
  { today, tonight }: Clock,
): SacredDate['status'] => {
  if (today < gregorianDate) {
    return 'upcoming';
  }
  if ((endsAtDawn ? tonight : today) > lastDate) {
    return 'past';
  }
  if (isNight && gregorianDate === tonight) {
    return 'tonight';
  }
  if (gregorianDate === today) {
    // Before 04:00, "tonight" still means the night that is ending.
    return isNight ? 'afterSunset' : 'today';
  }
  return isPeriod ? 'current' : 'today';
};

export const addCountdown = (date: Occurrence, clock: Clock): SacredDate => {
  const status = getStatus(date, clock);
  const hasDistance = status === 'upcoming' || status === 'past';
  return {
    ...date,
    status,
    daysLeft: hasDistance ? daysBetween(clock.today, date.gregorianDate) : 0,
  };
};

const findDate = (day: SacredDateRule['day'], month: DateRange): LocalDate => {
  switch (day) {
    case 'last':
      return month.to;
    case 'firstFriday':
      return findWeekdayOnOrAfter(month.from, FRIDAY);
    default:
      return addDays(month.from, day - 1);
  }
};

const getOccurrence = (
  rule: SacredDateRule,
  year: number,
  settings: CalendarSettings,
): Occurrence => {
  const { key, day, lastDay = day, endsAtDawn = false } = rule;
  const month = getHijriMonthRange(settings, { year, month: rule.month });
  const daytimeDate = findDate(day, month);
  const isNight = rule.isNight?.(settings.countryCode) ?? false;
  return {
    key,
    nameKey: `calendar.names.${key}`,
    hijriMonth: rule.month,
    hijriDay: getHijriDate(settings, daytimeDate).day,
    isNight,
    isPeriod: lastDay !== day,
    isHistorical: rule.isHistorical ?? false,
    gregorianDate: addDays(daytimeDate, isNight ? -1 : 0),
    daytimeDate,
    lastDate: addDays(findDate(lastDay, month), endsAtDawn ? -1 : 0),
    endsAtDawn,
  };
};

/** Those of the Hijri year of `date` and of the year after it, by year. */
const getTwoYears = (
  date: LocalDate,
  settings: CalendarSettings,
  clock: Clock,
): SacredDate[] => {
  const firstYear = getHijriDate(settings, date).year;
  const rules = SACRED_DATE_RULES.filter(rule => isRuleVisible(rule, settings));
  return [firstYear, firstYear + 1].flatMap(year =>
    rules.map(rule => addCountdown(getOccurrence(rule, year, settings), clock)),
  );
};

const compareStart = (a: SacredDate, b: SacredDate): number =>
  daysBetween(b.gregorianDate, a.gregorianDate);

const compareHistorical = (a: SacredDate, b: SacredDate): number =>
  Number(a.isHistorical) - Number(b.isHistorical);

/** The current or next occurrence of each sacred date, soonest first. */
export const getUpcomingSacredDates = (
  settings: CalendarSettings,
  clock: Clock,
): SacredDate[] =>
  getTwoYears(clock.today, settings, clock)
    .filter(date => date.status !== 'past')
    .filter((date, _, all) => date === all.find(({ key }) => key === date.key))
    .sort(
      (a, b) =>
        a.daysLeft - b.daysLeft ||
        compareHistorical(a, b) ||
        STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
        // Of two current periods, the one that began later is the more specific.
        compareStart(b, a),
    );

/** Those that begin in a Gregorian month, past or to come. */
export const getMonthSacredDates = (
  month: MonthKey,
  settings: CalendarSettings,
  clock: Clock,
): SacredDate[] =>
  getTwoYears(`${month}-01`, settings, clock)
    .filter(date => monthOf(date.gregorianDate) === month)
    .sort((a, b) => compareStart(a, b) || compareHistorical(a, b));
