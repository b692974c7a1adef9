import {
  deedSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  monthKeySchema,
} from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { accountLeft, sessionCompleted } from '../events';

/** An entry in the editor, under the id that it is saved with. Its text is as typed, so unchecked. */
const draftSchema = v.object({
  id: idSchema,
  sessionId: v.nullable(idSchema),
  localDate: localDateSchema,
  monthKey: monthKeySchema,
  body: v.string(),
  intention: v.string(),
  deeds: v.array(deedSchema),
  removedDeedIds: v.array(idSchema),
  verse: v.object({ surah: v.number(), ayah: v.number() }),
  baseUpdatedAt: v.nullable(instantSchema),
  /** The other version that this draft began from, which saving dismisses. */
  usedVersionId: v.optional(idSchema),
});
export type Draft = v.InferOutput<typeof draftSchema>;

export const BLANK_DRAFT = {
  sessionId: null,
  body: '',
  intention: '',
  deeds: [],
  removedDeedIds: [],
  baseUpdatedAt: null,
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
    draftDropped: (drafts, { payload: id }: PayloadAction<string>) => {
      delete drafts[id];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountLeft, () => initialState)
      .addCase(sessionCompleted, (drafts, { payload }) => {
        delete drafts[payload.entryId];
      }),
});

export const { draftChanged, draftDropped, draftOpened } = draftsSlice.actions;
