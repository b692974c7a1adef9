import * as v from 'valibot';
import { LIMITS } from './limits';
import { textSchema } from './text';

export const DEED_CATEGORIES = [
  'salah',
  'quran',
  'dhikr',
  'sadaqah',
  'kindness',
  'other',
] as const;
export type DeedCategory = (typeof DEED_CATEGORIES)[number];

export const BASE_POINTS: Record<DeedCategory, number> = {
  salah: 10,
  quran: 10,
  dhikr: 5,
  sadaqah: 15,
  kindness: 5,
  other: 10,
};

/** Jumu'ah counts as `dhuhr`. */
export const DAILY_PRAYERS = [
  'fajr',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;

/** Identifies a deed independently of the language of its description. */
export const PRACTICES = [
  ...DAILY_PRAYERS,
  'tarawih',
  'witr',
  'tahajjud',
  'duha',
  'fast',
  'makeUpFast',
] as const;
export type Practice = (typeof PRACTICES)[number];
export const practiceSchema = v.picklist(PRACTICES);

export const isDailyPrayer = (practice: Practice | null): boolean =>
  DAILY_PRAYERS.some(prayer => prayer === practice);

export const foundDeedSchema = v.object({
  category: v.picklist(DEED_CATEGORIES),
  practice: v.optional(v.nullable(practiceSchema), null),
  description: textSchema(LIMITS.deedLength),
  points: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(LIMITS.minPoints),
    v.maxValue(LIMITS.maxPoints),
  ),
});
export type FoundDeed = v.InferOutput<typeof foundDeedSchema>;

export const clampPoints = (points: number): number =>
  Math.min(Math.max(Math.round(points), LIMITS.minPoints), LIMITS.maxPoints);

export const getTotalPoints = (deeds: readonly { points: number }[]): number =>
  deeds.reduce((total, deed) => total + deed.points, 0);

export const ringFill = (total: number, dailyGoal: number): number =>
  Math.min(total / dailyGoal, 1);
