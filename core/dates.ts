import * as v from 'valibot';

/** A calendar date, `YYYY-MM-DD`, that belongs to no time zone. */
export type LocalDate = string;
/** A calendar month, `YYYY-MM`. */
export type MonthKey = string;

const DAY_MS = 86_400_000;

export const dayNumberOf = (date: LocalDate): number =>
  Date.parse(date) / DAY_MS;

export const dateOfDayNumber = (day: number): LocalDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  dateOfDayNumber(dayNumberOf(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  dayNumberOf(to) - dayNumberOf(from);

/** The date that the local wall calendar shows at this moment. */
export const localDateOf = (moment: Date): LocalDate =>
  dateOfDayNumber(
    Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) /
      DAY_MS,
  );

export const monthOf = (date: LocalDate): MonthKey => date.slice(0, 7);

const existsInCalendar = (date: string): boolean => {
  const day = dayNumberOf(date);
  return Number.isInteger(day) && dateOfDayNumber(day) === date;
};

export const localDateSchema = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d{3}-\d\d-\d\d$/),
  v.check(existsInCalendar),
);

export const monthKeySchema = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d{3}-(0[1-9]|1[0-2])$/),
);

/** An ISO time, rewritten in UTC so that two of them compare as strings. */
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(
    time =>
      v.is(localDateSchema, time.slice(0, 10)) &&
      new Date(time).getUTCFullYear() <= 9999,
  ),
  v.transform(time => new Date(time).toISOString()),
);
