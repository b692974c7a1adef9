import * as v from 'valibot';
import {
  dateOfDayNumber,
  dayNumberOf,
  daysBetween,
  type LocalDate,
  localDateSchema,
} from './dates';

export const streakSchema = v.object({
  current: v.number(),
  longest: v.number(),
  lastDate: v.nullable(localDateSchema),
});
export type Streak = v.InferOutput<typeof streakSchema>;

export const NO_STREAK: Streak = { current: 0, longest: 0, lastDate: null };

interface Run {
  first: number;
  last: number;
}

// `nights` in descending order collapse into few runs, which keeps the sort below short.
const toRuns = (nights: readonly LocalDate[]): Run[] => {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const night of nights) {
    const day = dayNumberOf(night);
    if (run && day === run.first - 1) {
      run.first = day;
    } else {
      run = { first: day, last: day };
      runs.push(run);
    }
  }
  return runs;
};

/**
 * Replays "yesterday adds one, a gap starts again" over the stored run and every saved night,
 * so the order in which nights arrive cannot change the result.
 */
export const replayStreak = (
  stored: Streak,
  savedNights: readonly LocalDate[],
  tonight: LocalDate,
): Streak => {
  const tomorrow = dayNumberOf(tonight) + 1;
  const runs = toRuns(savedNights);
  if (stored.lastDate) {
    const lastDay = dayNumberOf(stored.lastDate);
    runs.push({ first: lastDay - stored.current + 1, last: lastDay });
  }
  runs.sort((a, b) => a.first - b.first);

  let { longest } = stored;
  let first = -Infinity;
  let last = -Infinity;
  for (const run of runs) {
    if (run.first > tomorrow) {
      break;
    }
    if (run.first > last + 1) {
      first = run.first;
    }
    last = Math.max(last, Math.min(run.last, tomorrow));
    longest = Math.max(longest, last - first + 1);
  }
  return last === -Infinity
    ? { ...NO_STREAK, longest }
    : { current: last - first + 1, longest, lastDate: dateOfDayNumber(last) };
};

/** The run as Home shows it: 0 once a whole night has been missed. */
export const getLiveStreak = (
  { current, lastDate }: Streak,
  tonight: LocalDate,
): number => (lastDate && daysBetween(lastDate, tonight) <= 1 ? current : 0);
