import * as v from 'valibot';
import { instantSchema, localDateSchema } from './dates';
import { practiceSchema } from './deeds';
import {
  deedSchema,
  type EntryContent,
  entryContentSchema,
  entryIdentitySchema,
  entryMetadataSchema,
  getContent,
  idSchema,
  otherVersionSchema,
  type VersionedEntry,
  versionMetadataSchema,
} from './entry';
import { LIMITS } from './limits';
import { preferencesSchema } from './profile';

/** Content that a phone has encrypted end to end. */
const encryptedSchema = v.object({
  ciphertext: v.pipe(v.string(), v.maxLength(LIMITS.ciphertextLength)),
});
export type Encrypted = v.InferOutput<typeof encryptedSchema>;

export const isEncrypted = (content: object): content is Encrypted =>
  'ciphertext' in content;

export type WireContent = EntryContent | Encrypted;
export type WireEntry = VersionedEntry<WireContent>;

export const getWireContent = (source: WireContent): WireContent =>
  isEncrypted(source) ? { ciphertext: source.ciphertext } : getContent(source);

const wireFields = {
  ...entryMetadataSchema.entries,
  otherVersions: v.array(
    v.union([
      v.object({
        ...encryptedSchema.entries,
        ...versionMetadataSchema.entries,
      }),
      otherVersionSchema,
    ]),
  ),
};

const wireEntrySchema = v.union([
  v.object({ ...encryptedSchema.entries, ...wireFields }),
  v.object({ ...entryContentSchema.entries, ...wireFields }),
]);

const versioned = v.pipe(
  v.literal(true),
  v.description('The write carries its own version history'),
);

/** A write from a client that tracks no versions. An omitted field keeps its stored value. */
const simpleWriteSchema = v.object({
  versioned: v.optional(v.literal(false)),
  ...entryIdentitySchema.entries,
  ...entryContentSchema.entries,
  intention: v.optional(entryContentSchema.entries.intention.wrapped),
  deeds: v.pipe(
    v.array(
      v.object({ ...deedSchema.entries, practice: v.nullish(practiceSchema) }),
    ),
    v.maxLength(LIMITS.deeds),
  ),
  favourite: v.optional(v.boolean()),
  updatedAt: instantSchema,
  deleted: v.boolean(),
  otherVersions: v.optional(v.array(otherVersionSchema), []),
  baseUpdatedAt: v.nullish(instantSchema),
  dismissedVersions: v.optional(
    v.pipe(
      v.array(v.string()),
      v.maxLength(LIMITS.otherVersions),
      v.description('The ids of other versions to remove'),
    ),
    [],
  ),
});
export type SimpleWrite = v.InferOutput<typeof simpleWriteSchema>;

export const entryWriteSchema = v.union([
  v.object({ versioned, ...encryptedSchema.entries, ...wireFields }),
  v.object({ versioned, ...entryContentSchema.entries, ...wireFields }),
  simpleWriteSchema,
]);
export type EntryWrite = v.InferOutput<typeof entryWriteSchema>;

const wirePreferencesSchema = v.union([encryptedSchema, preferencesSchema]);
export type WirePreferences = v.InferOutput<typeof wirePreferencesSchema>;

const storedPreferencesSchema = v.object({
  /** By the server's clock. */
  updatedAt: instantSchema,
  content: wirePreferencesSchema,
});
export type StoredPreferences = v.InferOutput<typeof storedPreferencesSchema>;

/** Identifies an end-to-end key without revealing it. */
export const keyIdSchema = v.pipe(v.string(), v.regex(/^[\da-f]{32}$/));

/** What the client assumes of the account. The server refuses a request whose assumption is false. */
export const syncConditionsSchema = v.object({
  checkpoint: v.optional(idSchema),
  keyId: v.optional(keyIdSchema),
});
export type SyncConditions = v.InferOutput<typeof syncConditionsSchema>;

const writeReceiptSchema = v.object({
  checkpoint: idSchema,
  /** A client whose cursor equals `previousCursor` can move it to `cursor` without a pull. */
  previousCursor: instantSchema,
  cursor: instantSchema,
});
export type WriteReceipt = v.InferOutput<typeof writeReceiptSchema>;

export const entryResponseSchema = v.object({
  entry: wireEntrySchema,
  checkpoint: idSchema,
});

export const writtenEntrySchema = v.object({
  entry: wireEntrySchema,
  ...writeReceiptSchema.entries,
});

export const mergeSchema = v.object({
  entries: v.pipe(v.array(entryWriteSchema), v.maxLength(LIMITS.mergeEntries)),
  preferences: v.optional(wirePreferencesSchema),
});
export type Merge = v.InferOutput<typeof mergeSchema>;

export const mergedSchema = v.object({
  existingDates: v.array(localDateSchema),
  entries: v.array(wireEntrySchema),
  preferences: v.optional(storedPreferencesSchema),
  ...writeReceiptSchema.entries,
});
export type Merged = v.InferOutput<typeof mergedSchema>;

export const entryPageSchema = v.object({
  entries: v.array(wireEntrySchema),
  cursor: instantSchema,
  more: v.boolean(),
  checkpoint: idSchema,
  /** Present while the account is encrypted end to end. */
  keyId: v.optional(keyIdSchema),
  /** Present if they changed after the request's cursor. */
  preferences: v.optional(storedPreferencesSchema),
  /** Rows that the server could not decrypt. A write of the entry replaces such a row. */
  damagedEntries: v.optional(
    v.array(v.pick(entryIdentitySchema, ['id', 'localDate'])),
  ),
});
export type EntryPage = v.InferOutput<typeof entryPageSchema>;
