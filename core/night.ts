import {
  addDays,
  type LocalDate,
  localDateOf,
  type MonthKey,
  monthOf,
} from './dates';

export const NIGHT_ENDS_AT_HOUR = 4;
/** An approximation of sunset, from which a sacred night counts as begun. */
export const EVENING_STARTS_AT_HOUR = 18;

/** Reads the wall clock, because subtracting four hours is wrong when the clocks change. */
export const getNight = (moment: Date): LocalDate =>
  addDays(localDateOf(moment), moment.getHours() < NIGHT_ENDS_AT_HOUR ? -1 : 0);

/** From the end of the night until noon. */
export const isMorningHour = (hour: number): boolean =>
  hour >= NIGHT_ENDS_AT_HOUR && hour < 12;

/** The allowance follows the calendar: 01:00 on the 1st is already the new month. */
export const getAllowanceMonth = (moment: Date): MonthKey =>
  monthOf(localDateOf(moment));
