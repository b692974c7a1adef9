import type { LocalDate } from '@muhasabah/core';

/** Both dates are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const extendDateRange = (
  range: DateRange | null,
  date: LocalDate,
): DateRange => ({
  from: range && range.from < date ? range.from : date,
  to: range && range.to > date ? range.to : date,
});
