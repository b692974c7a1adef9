import * as v from 'valibot';
import { type MonthKey, monthKeySchema } from './dates';
import { LIMITS } from './limits';

/** Completed sessions by month. Each month keeps its own count, so a late save resets none. */
export const usageSchema = v.record(monthKeySchema, v.number());
export type Usage = v.InferOutput<typeof usageSchema>;

export const countSession = (usage: Usage, month: MonthKey): Usage => ({
  ...usage,
  [month]: (usage[month] ?? 0) + 1,
});

export const getFreeSessionsLeft = (
  usages: Usage[],
  month: MonthKey,
): number => {
  const sessionCount = usages.reduce(
    (total, usage) => total + (usage[month] ?? 0),
    0,
  );
  return Math.max(LIMITS.freeSessionsPerMonth - sessionCount, 0);
};
