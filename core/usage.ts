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

export const freeSessionsLeft = (usage: Usage, month: MonthKey): number =>
  Math.max(LIMITS.freeSessionsPerMonth - (usage[month] ?? 0), 0);
