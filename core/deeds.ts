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

export const foundDeedSchema = v.object({
  category: v.picklist(DEED_CATEGORIES),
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
