import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { accountLeft } from './events';

/** True while a notice is still to be shown on Home. */
export const noticesSchema = v.object({
  trashedEdits: v.boolean(),
  damagedState: v.boolean(),
  guestDiary: v.boolean(),
  encryptionOffer: v.boolean(),
});
export type Notices = v.InferOutput<typeof noticesSchema>;

const initialState: Notices = {
  trashedEdits: false,
  damagedState: false,
  guestDiary: true,
  encryptionOffer: true,
};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    editsTrashed: notices => {
      notices.trashedEdits = true;
    },
    noticeDismissed: (notices, { payload }: PayloadAction<keyof Notices>) => {
      notices[payload] = false;
    },
  },
  extraReducers: builder => builder.addCase(accountLeft, () => initialState),
});

export const { editsTrashed, noticeDismissed } = noticesSlice.actions;
