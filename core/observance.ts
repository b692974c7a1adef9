import * as v from 'valibot';
import { hijriToGregorian } from './calendar/hijri';
import { hijriMonthSchema, MAX_MONTH_DAYS, RAMADAN } from './calendar/months';
import { addDays, type LocalDate, localDateSchema } from './dates';
import { idSchema } from './entry';

/** Both dates are included. `to` is null while the period lasts. */
const excusedPeriodSchema = v.object({
  from: localDateSchema,
  to: v.nullable(localDateSchema),
});
type ExcusedPeriod = v.InferOutput<typeof excusedPeriodSchema>;

/** A day of Ramadan. */
const missedFastSchema = v.object({
  year: hijriMonthSchema.entries.year,
  day: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_MONTH_DAYS),
  ),
});
export type MissedFast = v.InferOutput<typeof missedFastSchema>;

const makeUpFastSchema = v.object({
  /** The entry's id where `source` is `entry`. */
  id: idSchema,
  source: v.picklist(['entry', 'manual']),
  localDate: localDateSchema,
});
export type MakeUpFast = v.InferOutput<typeof makeUpFastSchema>;

/** Stays on the phone and in its backups. It is never sent to the account. */
export const observanceSchema = v.object({
  excusedPeriods: v.array(excusedPeriodSchema),
  missedFasts: v.optional(v.array(missedFastSchema), []),
  makeUpFasts: v.optional(v.array(makeUpFastSchema), []),
});
export type Observance = v.InferOutput<typeof observanceSchema>;

export const isExcused = (
  periods: readonly ExcusedPeriod[],
  night: LocalDate,
): boolean =>
  periods.some(({ from, to }) => from <= night && night <= (to ?? night));

/** `night` and every later night stop being excused. */
export const endExcusedPeriods = (
  periods: readonly ExcusedPeriod[],
  night: LocalDate,
): ExcusedPeriod[] =>
  periods
    .filter(({ from }) => from < night)
    .map(({ from, to }) => ({
      from,
      to: to !== null && to < night ? to : addDays(night, -1),
    }));

export const isSameFast = (a: MissedFast, b: MissedFast): boolean =>
  a.year === b.year && a.day === b.day;

/** Of equal items, keeps the first. */
const removeDuplicates = <Item>(
  items: Item[],
  isEqual: (a: Item, b: Item) => boolean,
): Item[] =>
  items.filter(
    (item, index) => items.findIndex(other => isEqual(item, other)) === index,
  );

// An open period in an old backup must not turn the switch back on if it is known to have ended.
const mergeExcusedPeriods = (periods: ExcusedPeriod[]): ExcusedPeriod[] => {
  const starts = [...new Set(periods.map(({ from }) => from))].sort();
  return starts.map((from, index) => {
    const ends = periods.flatMap(period =>
      period.from === from && period.to ? period.to : [],
    );
    const nextStart = starts[index + 1];
    const impliedEnd = nextStart ? addDays(nextStart, -1) : null;
    return { from, to: ends.sort().at(-1) ?? impliedEnd };
  });
};

export const mergeObservances = (a: Observance, b: Observance): Observance => ({
  excusedPeriods: mergeExcusedPeriods([
    ...a.excusedPeriods,
    ...b.excusedPeriods,
  ]),
  missedFasts: removeDuplicates(
    [...a.missedFasts, ...b.missedFasts],
    isSameFast,
  ),
  makeUpFasts: removeDuplicates(
    [...a.makeUpFasts, ...b.makeUpFasts],
    (fast, other) => fast.id === other.id,
  ),
});

/** The latest date up to `night` without a make-up fast. A day holds one fast, so a second record is for an earlier day. */
export const findFreeMakeUpDate = (
  fasts: readonly MakeUpFast[],
  night: LocalDate,
): LocalDate => {
  const usedDates = new Set(fasts.map(fast => fast.localDate));
  let date = night;
  while (usedDates.has(date)) {
    date = addDays(date, -1);
  }
  return date;
};

/** A make-up fast counts only towards a Ramadan before it. */
export const countFastsOwed = ({
  missedFasts,
  makeUpFasts,
}: Observance): number => {
  // The 3rd by Umm al-Qura is in Ramadan in every country.
  const ramadanDates = missedFasts
    .map(({ year }) => hijriToGregorian('SA', { year, month: RAMADAN, day: 3 }))
    .sort();
  const makeUpDates = new Set(makeUpFasts.map(fast => fast.localDate).sort());
  let madeUpCount = 0;
  for (const date of makeUpDates) {
    const oldestOwed = ramadanDates[madeUpCount];
    if (oldestOwed && oldestOwed <= date) {
      madeUpCount += 1;
    }
  }
  return missedFasts.length - madeUpCount;
};
