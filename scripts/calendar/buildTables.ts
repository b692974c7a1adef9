import { toMonthNumber } from '../../core/calendar/months';
import { getUmmAlQuraMonthStart } from '../../core/calendar/ummAlQura';
import { dateOfDayNumber, dayNumberOf } from '../../core/dates';
import { CRITERIA, predictMonthStart } from './criteria';
import { fitMonths } from './fitMonths';
import { OFFICIAL_STARTS } from './officialStarts';

export const FIRST_YEAR = 1443;
const LAST_YEAR = 1480;

const FIRST_MONTH = toMonthNumber({ year: FIRST_YEAR, month: 1 });
const MONTH_COUNT = (LAST_YEAR - FIRST_YEAR + 1) * 12;

const getFixedStart = (monthNumber: number) => ({
  day: getUmmAlQuraMonthStart(monthNumber),
  isFixed: true,
});

const pack = (starts: number[]) => ({
  firstDay: dateOfDayNumber(starts[0]!),
  longMonths: starts
    .slice(1)
    .map((next, index) => next - starts[index]! - 29)
    .join('')
    .replace(/.{4}/g, bits => parseInt(bits, 2).toString(16)),
});

export const buildTables = () =>
  Object.entries(CRITERIA).map(([countryCode, criterion]) => {
    const proposed = Array.from({ length: MONTH_COUNT }, (_, index) => {
      const monthNumber = FIRST_MONTH + index;
      const official = OFFICIAL_STARTS.find(
        row =>
          row.countryCode === countryCode && toMonthNumber(row) === monthNumber,
      );
      return official
        ? { day: dayNumberOf(official.firstDay), isFixed: true }
        : { day: predictMonthStart(criterion, monthNumber), isFixed: false };
    });
    // Umm al-Qura takes over on both sides, so the months that meet it must be whole too.
    const starts = fitMonths([
      getFixedStart(FIRST_MONTH - 1),
      ...proposed,
      getFixedStart(FIRST_MONTH + MONTH_COUNT),
    ]);
    return { countryCode, ...pack(starts.slice(1)) };
  });
