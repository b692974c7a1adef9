export * from './gregorianMonths';
export * from './hijri';
export { calendarInUse } from './monthStarts';
export type { SacredDateKey } from './observances';
export * from './occasions';
export * from './sacredDates';
export { firstWeekdayOf, weekdayOnOrAfter } from './week';
