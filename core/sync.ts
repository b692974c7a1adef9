import * as v from 'valibot';
import { instantSchema, localDateSchema } from './dates';
import { entrySchema, syncedEntrySchema } from './entry';
import { LIMITS } from './limits';

export const entryWriteSchema = v.object({
  ...entrySchema.entries,
  baseUpdatedAt: v.nullish(instantSchema),
  dismissedVersions: v.optional(
    v.pipe(
      v.array(v.string()),
      v.maxLength(LIMITS.otherVersions),
      v.description('The ids of other versions to remove'),
    ),
  ),
});
export type EntryWrite = v.InferOutput<typeof entryWriteSchema>;

export const writtenEntrySchema = v.object({ entry: syncedEntrySchema });

export const mergeSchema = v.object({
  entries: v.pipe(v.array(entrySchema), v.maxLength(LIMITS.mergeEntries)),
});

export const mergedSchema = v.object({
  existingDates: v.array(localDateSchema),
  entries: v.array(syncedEntrySchema),
});

export const entryPageSchema = v.object({
  entries: v.array(syncedEntrySchema),
  cursor: instantSchema,
  more: v.boolean(),
});
export type EntryPage = v.InferOutput<typeof entryPageSchema>;
