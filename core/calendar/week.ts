import { addDays, type LocalDate } from '../dates';
import type { DateRange } from './dateRange';

const SUNDAY = 0;
const MONDAY = 1;
export const FRIDAY = 5;
const SATURDAY = 6;

/** From 0, Sunday, to 6, Saturday. */
export const getWeekday = (date: LocalDate): number =>
  new Date(date).getUTCDay();

export const findWeekdayOnOrAfter = (
  date: LocalDate,
  weekday: number,
): LocalDate => addDays(date, (weekday - getWeekday(date) + 7) % 7);

// From Unicode CLDR's week data, which Hermes does not have.
const WEEK_STARTS = [
  { weekday: FRIDAY, countries: 'MV' },
  { weekday: SATURDAY, countries: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    weekday: SUNDAY,
    countries:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
];

export const getFirstWeekday = (countryCode: string): number =>
  WEEK_STARTS.find(({ countries }) =>
    countries.split(' ').includes(countryCode),
  )?.weekday ?? MONDAY;

/** The week that contains `date`. */
export const getWeekRange = (
  countryCode: string,
  date: LocalDate,
): DateRange => {
  const from = findWeekdayOnOrAfter(
    addDays(date, -6),
    getFirstWeekday(countryCode),
  );
  return { from, to: addDays(from, 6) };
};
