import * as v from 'valibot';
import {
  BASE_POINTS,
  clampPoints,
  DEED_CATEGORIES,
  practiceSchema,
} from './deeds';
import { LIMITS } from './limits';
import { cleanText, toAsciiDigits, truncateText } from './text';
import { DEFAULT_VERSE, isVerseInRange } from './verse';

const cleanedTextSchema = v.pipe(v.string(), v.transform(cleanText));

const looseNumberSchema = v.union([
  v.number(),
  v.pipe(
    v.string(),
    v.trim(),
    v.transform(toAsciiDigits),
    v.decimal(),
    v.transform(Number),
  ),
]);

const repairedDeedSchema = v.pipe(
  v.object({
    category: v.fallback(
      v.pipe(
        v.string(),
        v.trim(),
        v.toLowerCase(),
        v.picklist(DEED_CATEGORIES),
      ),
      'other',
    ),
    practice: v.fallback(v.nullable(practiceSchema), null),
    description: v.pipe(
      cleanedTextSchema,
      v.transform(text => truncateText(text, LIMITS.deedLength).trimEnd()),
    ),
    points: v.fallback(v.nullable(looseNumberSchema), null),
    /** The user's words that the deed rests on. */
    quote: v.optional(v.fallback(cleanedTextSchema, '')),
    /** Only in a model's answer. A deed without it is done. */
    status: v.nullish(v.pipe(v.string(), v.trim(), v.toLowerCase())),
  }),
  v.transform(deed => ({
    ...deed,
    points: clampPoints(deed.points ?? BASE_POINTS[deed.category]),
  })),
);

/** Parses a closing. Deeds and the verse are repaired, `diary` is never truncated, and a wrong shape is rejected. */
export const repairedClosingSchema = v.object({
  deeds: v.pipe(
    v.array(repairedDeedSchema),
    v.transform(deeds =>
      deeds.filter(deed => deed.description).slice(0, LIMITS.deeds),
    ),
  ),
  diary: v.pipe(cleanedTextSchema, v.nonEmpty()),
  verse: v.fallback(
    v.pipe(
      v.object({ surah: looseNumberSchema, ayah: looseNumberSchema }),
      v.check(isVerseInRange),
    ),
    DEFAULT_VERSE,
  ),
  unsupportedSentences: v.fallback(v.array(v.string()), []),
});
export type RepairedClosing = v.InferOutput<typeof repairedClosingSchema>;
