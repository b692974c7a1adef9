import {
  entitlementSchema,
  FORMAT_VERSION,
  getInitialVersionId,
  observanceSchema,
  profileSchema,
  streakSchema,
  usageSchema,
} from '@muhasabah/core';
import * as v from 'valibot';
import { accountSchema, GUEST_ACCOUNT } from '../account/slice';
import { draftsSchema } from '../drafts/slice';
import { noticesSchema } from '../notices';
import { reflectionSchema } from '../reflection/session';

const storedStateSchema = v.object({
  profile: profileSchema,
  // Only format 1 stored the token here.
  account: v.exactOptional(
    v.object({ ...accountSchema.entries, token: v.nullish(v.string(), null) }),
  ),
  entitlement: v.exactOptional(entitlementSchema),
  notices: v.exactOptional(noticesSchema),
  observance: v.exactOptional(observanceSchema),
  streak: v.exactOptional(streakSchema),
  usage: v.exactOptional(usageSchema),
  reflection: v.exactOptional(reflectionSchema),
  drafts: v.exactOptional(draftsSchema),
});
export type StoredState = v.InferOutput<typeof storedStateSchema>;

export const STORED_SLICES = Object.keys(storedStateSchema.entries);

/** redux-persist's row: a JSON object whose values are JSON strings. */
const rowSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.fallback(v.pipe(v.string(), v.parseJson()), null)),
);

const versionSchema = v.object({ version: v.number() });

const format1AccountSchema = v.pipe(
  v.looseObject({
    handover: v.nullable(v.object({ erasedUserId: v.nullable(v.string()) })),
  }),
  v.transform(({ handover, ...account }) => ({
    ...GUEST_ACCOUNT,
    ...account,
    ownerMigration: handover && {
      previousUserId: handover.erasedUserId,
      policy: handover.erasedUserId ? 'erase' : 'hold',
    },
  })),
);

const format1DraftsSchema = v.record(
  v.string(),
  v.pipe(
    v.looseObject({
      baseUpdatedAt: v.nullable(v.string()),
      usedVersionId: v.optional(v.string()),
    }),
    v.transform(({ baseUpdatedAt, usedVersionId, ...draft }) => ({
      ...draft,
      baseVersionId:
        usedVersionId ?? (baseUpdatedAt && getInitialVersionId(baseUpdatedAt)),
    })),
  ),
);

const format1SlicesSchema = v.looseObject({
  account: v.exactOptional(v.fallback(v.nullable(format1AccountSchema), null)),
  drafts: v.exactOptional(v.fallback(v.nullable(format1DraftsSchema), null)),
});

export interface ParsedState {
  /** The slices that passed validation. */
  slices: Partial<StoredState>;
  isIntact: boolean;
}

/** Migrates and validates each slice of `row` separately. Throws if a newer release wrote it. */
export const parseStateRow = (row: string | null): ParsedState => {
  const parsed = v.safeParse(rowSchema, row);
  if (!parsed.success) {
    return { slices: {}, isIntact: false };
  }
  const { _persist, ...stored } = parsed.output;
  const version = v.is(versionSchema, _persist)
    ? _persist.version
    : FORMAT_VERSION;
  if (version > FORMAT_VERSION) {
    throw new Error(`The state row has the unknown version ${version}`);
  }

  const migrated: Record<string, unknown> =
    version === 1 ? v.parse(format1SlicesSchema, stored) : stored;
  const validSlices = Object.entries(storedStateSchema.entries).flatMap(
    ([name, schema]) => {
      const result = v.safeParse(schema, migrated[name]);
      return result.success ? [[name, result.output]] : [];
    },
  );
  const slices: Partial<StoredState> = Object.fromEntries(validSlices);
  return {
    slices,
    isIntact:
      !!slices.profile && validSlices.length === Object.keys(migrated).length,
  };
};
