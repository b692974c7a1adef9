export {
  addHijriCorrection,
  CORRECTION_DAYS,
  getCorrectionDays,
  type HijriCorrection,
} from './correction';
export * from './dateRange';
export * from './gregorianMonths';
export * from './hijri';
export { RAMADAN, SHAWWAL, toMonthNumber } from './months';
export { getCalendarName } from './monthStarts';
export * from './occasions';
export * from './ramadan';
export type { SacredDateKey } from './sacredDateRules';
export * from './sacredDates';
export * from './sacredNights';
export { findWeekdayOnOrAfter, getFirstWeekday, getWeekRange } from './week';
