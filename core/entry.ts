import * as v from 'valibot';
import { instantSchema, localDateSchema, monthKeySchema } from './dates';
import { foundDeedSchema } from './deeds';
import { LIMITS } from './limits';
import { createFieldPicker } from './objects';
import { textSchema } from './text';
import type { VerseRef } from './verse';

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const deedSchema = v.object({
  id: idSchema,
  ...foundDeedSchema.entries,
});
export type Deed = v.InferOutput<typeof deedSchema>;

const createIntegerSchema = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** The fields that a user edits. Storage, sync, encryption and backup all derive from this list. */
export const entryContentSchema = v.object({
  body: textSchema(LIMITS.bodyLength, 0),
  intention: v.optional(textSchema(LIMITS.intentionLength, 0), ''),
  verseSurah: createIntegerSchema(1, 114),
  verseAyah: createIntegerSchema(1, 286),
  verseArabic: textSchema(LIMITS.verseTextLength, 0),
  verseTranslation: textSchema(LIMITS.verseTextLength, 0),
  totalPoints: createIntegerSchema(0, LIMITS.deeds * LIMITS.maxPoints),
  deeds: v.pipe(v.array(deedSchema), v.maxLength(LIMITS.deeds)),
});
export type EntryContent = v.InferOutput<typeof entryContentSchema>;
export const getContent = createFieldPicker(entryContentSchema);

/** The fields that are fixed when an entry is created. */
export const entryIdentitySchema = v.object({
  id: idSchema,
  sessionId: v.nullable(idSchema),
  localDate: localDateSchema,
  monthKey: monthKeySchema,
  imported: v.optional(v.boolean(), false),
});
export type EntryIdentity = v.InferOutput<typeof entryIdentitySchema>;
export const getIdentity = createFieldPicker(entryIdentitySchema);

export const entryMetadataSchema = v.object({
  ...entryIdentitySchema.entries,
  updatedAt: instantSchema,
  deleted: v.boolean(),
  favourite: v.boolean(),
  favouriteUpdatedAt: v.nullable(instantSchema),
  versionId: idSchema,
  /** The ids of the versions that a user has edited, dismissed or deleted, oldest first. */
  replacedVersions: v.pipe(
    v.array(idSchema),
    v.maxLength(LIMITS.replacedVersions),
  ),
  deviceCopy: v.boolean(),
});
export type EntryMetadata = v.InferOutput<typeof entryMetadataSchema>;
export const getMetadata = createFieldPicker(entryMetadataSchema);

export const versionMetadataSchema = v.object({
  id: idSchema,
  updatedAt: instantSchema,
});
export type VersionMetadata = v.InferOutput<typeof versionMetadataSchema>;

/** An edit that lost a conflict. */
export const otherVersionSchema = v.object({
  ...versionMetadataSchema.entries,
  ...entryContentSchema.entries,
});
export type OtherVersion = v.InferOutput<typeof otherVersionSchema>;

/** An entry whose versions hold `Content`: the plain fields, or their ciphertext. */
export type VersionedEntry<Content> = EntryMetadata &
  Content & { otherVersions: (VersionMetadata & Content)[] };

export const syncedEntrySchema = v.object({
  ...entryMetadataSchema.entries,
  ...entryContentSchema.entries,
  otherVersions: v.array(otherVersionSchema),
});
export type SyncedEntry = VersionedEntry<EntryContent>;

/** An entry without a version history. */
export type Entry = EntryIdentity &
  EntryContent &
  Pick<EntryMetadata, 'updatedAt' | 'deleted' | 'favourite'>;

/** The API requires a valid reference, so an empty `verseArabic` is what marks a missing verse. */
export const NO_VERSE = {
  verseSurah: 1,
  verseAyah: 1,
  verseArabic: '',
  verseTranslation: '',
};

export const getVerse = (content: EntryContent): VerseRef | null =>
  content.verseArabic
    ? { surah: content.verseSurah, ayah: content.verseAyah }
    : null;

/** What a deleted entry holds. Even its verse is gone, as that tells how the day went. */
export const ERASED_CONTENT: EntryContent = {
  body: '',
  intention: '',
  ...NO_VERSE,
  totalPoints: 0,
  deeds: [],
};
