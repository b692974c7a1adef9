import { addDays, daysBetween, type LocalDate } from '../dates';

/** Both dates are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const listDates = ({ from, to }: DateRange): LocalDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
