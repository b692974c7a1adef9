import type { SignIn } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { accountLeft } from '../events';

export const accountSchema = v.object({
  /** Whose diary this phone shows. It outlives a refused token. */
  userId: v.nullable(v.string()),
  token: v.nullable(v.string()),
  /** The address or the provider's name. */
  label: v.string(),
  cursor: v.nullable(v.string()),
  /** Milliseconds from the phone's clock to the server's. */
  clockOffset: v.number(),
  sentCode: v.nullable(v.object({ email: v.string(), sentAt: v.number() })),
  /** Set until the entries on disk match `userId`, so that a kill halfway is finished at launch. */
  handover: v.nullable(v.object({ erasedUserId: v.nullable(v.string()) })),
});
export type Account = v.InferOutput<typeof accountSchema>;

const GUEST: Account = {
  userId: null,
  token: null,
  label: '',
  cursor: null,
  clockOffset: 0,
  sentCode: null,
  handover: null,
};

// The Date header counts whole seconds and arrives late, so a smaller difference is noise.
const CLOCK_NOISE_MS = 5000;

export const accountSlice = createSlice({
  name: 'account',
  initialState: GUEST,
  reducers: {
    sentCodeChanged: (
      account,
      { payload }: PayloadAction<Account['sentCode']>,
    ) => {
      account.sentCode = payload;
    },
    signedIn: (
      account,
      { payload }: PayloadAction<SignIn & { label: string }>,
    ) => ({
      ...account,
      ...payload,
      sentCode: null,
      handover: account.handover ?? { erasedUserId: null },
    }),
    handoverFinished: account => {
      account.handover = null;
    },
    tokenRefused: (account, { payload: token }: PayloadAction<string>) => {
      if (account.token === token) {
        account.token = null;
      }
    },
    cursorAdvanced: (account, { payload }: PayloadAction<string>) => {
      account.cursor = payload;
    },
    clockOffsetMeasured: (account, { payload }: PayloadAction<number>) => {
      if (Math.abs(payload - account.clockOffset) > CLOCK_NOISE_MS) {
        account.clockOffset = payload;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLeft, ({ userId }, { payload }) => ({
      ...GUEST,
      handover: { erasedUserId: payload.isErased ? userId : null },
    })),
});

export const {
  clockOffsetMeasured,
  cursorAdvanced,
  handoverFinished,
  sentCodeChanged,
  signedIn,
  tokenRefused,
} = accountSlice.actions;
