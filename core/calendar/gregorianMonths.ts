import { addDays, type LocalDate, type MonthKey, monthOf } from '../dates';
import type { DateRange } from './dateRange';

export const monthBefore = (month: MonthKey): MonthKey =>
  monthOf(addDays(`${month}-01`, -1));

export const monthAfter = (month: MonthKey): MonthKey =>
  monthOf(addDays(`${month}-01`, 31));

export const lastDayOfMonth = (month: MonthKey): LocalDate =>
  addDays(`${monthAfter(month)}-01`, -1);

export const getMonthRange = (month: MonthKey): DateRange => ({
  from: `${month}-01`,
  to: lastDayOfMonth(month),
});
