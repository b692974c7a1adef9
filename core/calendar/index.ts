export * from './hijri';
export { calendarInUse } from './monthStarts';
export * from './occasions';
export { firstWeekdayOf } from './week';
