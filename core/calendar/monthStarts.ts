import { dayNumberOf, type LocalDate } from '../dates';
import { monthNumberOf, nearestMonthNumber } from './months';
import { COUNTRY_TABLES, FIRST_TABLE_YEAR } from './tables';
import { ummAlQuraMonthStart } from './ummAlQura';

const FIRST_TABLE_MONTH = monthNumberOf({ year: FIRST_TABLE_YEAR, month: 1 });

const tableOf = (countryCode: string) =>
  COUNTRY_TABLES.find(table => table.countryCode === countryCode);

const unpack = ({
  firstDay,
  longMonths,
}: (typeof COUNTRY_TABLES)[number]): number[] => {
  const starts: number[] = [];
  let day = dayNumberOf(firstDay);
  for (const digit of longMonths) {
    for (const bit of parseInt(digit, 16).toString(2).padStart(4, '0')) {
      starts.push(day);
      day += 29 + Number(bit);
    }
  }
  return starts;
};

const unpacked: Record<string, number[]> = {};

const listedStart = (countryCode: string, monthNumber: number) => {
  const table = tableOf(countryCode);
  const starts = table && (unpacked[countryCode] ??= unpack(table));
  return starts?.[monthNumber - FIRST_TABLE_MONTH];
};

/** The day number on which a month starts in a country. */
export const monthStart = (countryCode: string, monthNumber: number): number =>
  listedStart(countryCode, monthNumber) ?? ummAlQuraMonthStart(monthNumber);

/** The month that holds a day number. */
export const monthNumberAt = (countryCode: string, day: number): number => {
  const nearest = nearestMonthNumber(day);
  return day < monthStart(countryCode, nearest) ? nearest - 1 : nearest;
};

export const calendarInUse = (countryCode: string, date: LocalDate) => {
  const table = tableOf(countryCode);
  const monthNumber = monthNumberAt(countryCode, dayNumberOf(date));
  return table && listedStart(countryCode, monthNumber)
    ? table.countryCode
    : 'ummAlQura';
};
