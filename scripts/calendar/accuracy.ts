import { toMonthNumber } from '../../core/calendar/months';
import { getUmmAlQuraMonthStart } from '../../core/calendar/ummAlQura';
import { dayNumberOf } from '../../core/dates';
import { CRITERIA, predictMonthStart } from './criteria';
import { OFFICIAL_STARTS } from './officialStarts';

/** How many of each country's official starts the criterion alone gets right, and how many Umm al-Qura does. */
export const measureAccuracy = () =>
  Object.entries(CRITERIA).map(([countryCode, criterion]) => {
    const rows = OFFICIAL_STARTS.filter(row => row.countryCode === countryCode);
    const countRight = (startOf: (monthNumber: number) => number) =>
      rows.filter(
        row => startOf(toMonthNumber(row)) === dayNumberOf(row.firstDay),
      ).length;
    return {
      countryCode,
      official: rows.length,
      byCriterion: countRight(month => predictMonthStart(criterion, month)),
      byUmmAlQura: countRight(getUmmAlQuraMonthStart),
    };
  });
