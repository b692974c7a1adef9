import { dayNumberOf } from '../dates';
import { type HijriMonth, toMonthNumber } from './months';
import { COUNTRY_TABLES, FIRST_TABLE_YEAR } from './tables';
import { getUmmAlQuraMonthStart } from './ummAlQura';

const FIRST_TABLE_MONTH = toMonthNumber({ year: FIRST_TABLE_YEAR, month: 1 });

const findTable = (countryCode: string) =>
  COUNTRY_TABLES.find(table => table.countryCode === countryCode);

const unpackTable = ({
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

const findTableStart = (countryCode: string, monthNumber: number) => {
  const table = findTable(countryCode);
  const starts = table && (unpacked[countryCode] ??= unpackTable(table));
  return starts?.[monthNumber - FIRST_TABLE_MONTH];
};

/** The day number on which a month starts in a country. */
export const getCountryMonthStart = (
  countryCode: string,
  monthNumber: number,
): number =>
  findTableStart(countryCode, monthNumber) ??
  getUmmAlQuraMonthStart(monthNumber);

/** The country whose table covers `month`, or else `ummAlQura`. */
export const getCalendarName = (countryCode: string, month: HijriMonth) => {
  const table = findTable(countryCode);
  return table && findTableStart(countryCode, toMonthNumber(month))
    ? table.countryCode
    : 'ummAlQura';
};
