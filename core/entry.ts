import * as v from 'valibot';
import { instantSchema, localDateSchema, monthKeySchema } from './dates';
import { foundDeedSchema } from './deeds';
import { LIMITS } from './limits';
import { textSchema } from './text';
import type { VerseRef } from './verse';

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const deedSchema = v.object({
  id: idSchema,
  ...foundDeedSchema.entries,
});
export type Deed = v.InferOutput<typeof deedSchema>;

const wholeNumberUpTo = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** All that a user can change in an entry. */
export const entryContentSchema = v.object({
  body: textSchema(LIMITS.bodyLength, 0),
  intention: v.optional(textSchema(LIMITS.intentionLength, 0), ''),
  verseSurah: wholeNumberUpTo(1, 114),
  verseAyah: wholeNumberUpTo(1, 286),
  verseArabic: textSchema(LIMITS.verseTextLength, 0),
  verseTranslation: textSchema(LIMITS.verseTextLength, 0),
  totalPoints: wholeNumberUpTo(0, LIMITS.deeds * LIMITS.maxPoints),
  deeds: v.pipe(v.array(deedSchema), v.maxLength(LIMITS.deeds)),
});
export type EntryContent = v.InferOutput<typeof entryContentSchema>;

export const entrySchema = v.object({
  id: idSchema,
  sessionId: v.nullable(idSchema),
  localDate: localDateSchema,
  monthKey: monthKeySchema,
  ...entryContentSchema.entries,
  updatedAt: instantSchema,
  deleted: v.boolean(),
});
export type Entry = v.InferOutput<typeof entrySchema>;

export const getContent = (source: EntryContent): EntryContent => ({
  body: source.body,
  intention: source.intention,
  verseSurah: source.verseSurah,
  verseAyah: source.verseAyah,
  verseArabic: source.verseArabic,
  verseTranslation: source.verseTranslation,
  totalPoints: source.totalPoints,
  deeds: source.deeds,
});

export const getVerse = (content: EntryContent): VerseRef => ({
  surah: content.verseSurah,
  ayah: content.verseAyah,
});

/** The entry alone, without what the phone or the server keeps beside it. */
export const entryOf = (source: Entry): Entry => {
  const { id, sessionId, localDate, monthKey, updatedAt, deleted } = source;
  return {
    id,
    sessionId,
    localDate,
    monthKey,
    ...getContent(source),
    updatedAt,
    deleted,
  };
};

/** What a deleted entry holds. Even its verse is gone, as that tells how the day went. */
export const ERASED_CONTENT: EntryContent = {
  body: '',
  intention: '',
  verseSurah: 1,
  verseAyah: 1,
  verseArabic: '',
  verseTranslation: '',
  totalPoints: 0,
  deeds: [],
};

/** An edit that lost a conflict. */
export const otherVersionSchema = v.object({
  id: idSchema,
  ...entryContentSchema.entries,
  updatedAt: instantSchema,
});
export type OtherVersion = v.InferOutput<typeof otherVersionSchema>;

export const syncedEntrySchema = v.object({
  ...entrySchema.entries,
  deviceCopy: v.boolean(),
  otherVersions: v.array(otherVersionSchema),
});
export type SyncedEntry = v.InferOutput<typeof syncedEntrySchema>;
