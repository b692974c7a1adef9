import {
  deedSchema,
  idSchema,
  localDateSchema,
  monthKeySchema,
  MOODS,
} from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { accountLeft, entryDeleted, entrySaved } from '../events';

const draftDeedSchema = v.object({
  ...deedSchema.entries,
  /** The words of the user's replies that the AI found the deed in. Not saved with the entry. */
  quote: v.optional(v.string()),
});
export type DraftDeed = v.InferOutput<typeof draftDeedSchema>;

/** An entry in the editor, under the id that it is saved with. Its text is as typed, so unchecked. */
export const draftSchema = v.object({
  id: idSchema,
  sessionId: v.nullable(idSchema),
  localDate: localDateSchema,
  monthKey: monthKeySchema,
  body: v.string(),
  intention: v.string(),
  deeds: v.array(draftDeedSchema),
  removedDeedIds: v.array(idSchema),
  verse: v.nullable(v.object({ surah: v.number(), ayah: v.number() })),
  /** The word for the day, which only chooses the verse. */
  mood: v.optional(v.nullable(v.picklist(MOODS)), null),
  /** The version that this draft began from. Saving replaces that version and keeps all others. */
  baseVersionId: v.nullable(idSchema),
  /** The version of each entry, by entry id, that was joined into this draft. Saving deletes them. */
  joinedVersionIds: v.optional(v.record(v.string(), idSchema), {}),
  /** On the Summary, whichever of the AI's text and the user's replies is not in `body`. */
  hiddenBody: v.optional(v.nullable(v.string()), null),
  showsReplies: v.optional(v.boolean(), false),
  unsupportedSentences: v.optional(v.array(v.string()), []),
});
export type Draft = v.InferOutput<typeof draftSchema>;

export const BLANK_DRAFT = {
  sessionId: null,
  body: '',
  intention: '',
  deeds: [],
  removedDeedIds: [],
  mood: null,
  baseVersionId: null,
  joinedVersionIds: {},
  hiddenBody: null,
  showsReplies: false,
  unsupportedSentences: [],
} satisfies Partial<Draft>;

export const draftsSchema = v.record(v.string(), draftSchema);

const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftOpened: (drafts, { payload }: PayloadAction<Draft>) => {
      drafts[payload.id] ??= payload;
    },
    draftChanged: (
      drafts,
      { payload }: PayloadAction<Partial<Draft> & { id: string }>,
    ) => {
      const draft = drafts[payload.id];
      if (draft) {
        Object.assign(draft, payload);
      }
    },
    /** Adds the drafts of an account that has signed in again. */
    draftsRestored: (
      drafts,
      { payload }: PayloadAction<Record<string, Draft>>,
    ) => ({ ...payload, ...drafts }),
    draftDropped: (drafts, { payload: id }: PayloadAction<string>) => {
      delete drafts[id];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountLeft, () => initialState)
      .addCase(entrySaved, (drafts, { payload }) => {
        delete drafts[payload.id];
      })
      .addCase(entryDeleted, (drafts, { payload: id }) => {
        delete drafts[id];
      }),
});

export const { draftChanged, draftDropped, draftOpened, draftsRestored } =
  draftsSlice.actions;
