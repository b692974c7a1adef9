import {
  preferencesSchema,
  type SignIn,
  type Usage,
  usageSchema,
} from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { EntryKey } from '../diary/keys';
import { accountLeft, ENTRY_POLICIES } from '../events';

/** The part of the account that the state row stores. */
export const accountSchema = v.object({
  /** Whose diary this phone shows. It outlives a refused token. */
  userId: v.nullable(v.string()),
  /** The address or the provider's name. */
  label: v.string(),
  /** Identifies the person, whose `userId` changes if the account is created again. */
  identityHash: v.nullable(v.string()),
  sentCode: v.nullable(
    v.object({
      email: v.string(),
      sentAt: v.number(),
      failedAttempts: v.optional(v.number(), 0),
    }),
  ),
  /** Set until the rows on disk match `userId`, so that a kill halfway is finished at launch. */
  ownerMigration: v.nullable(
    v.object({
      previousUserId: v.nullable(v.string()),
      policy: v.picklist(ENTRY_POLICIES),
    }),
  ),
  /** Set from the request to delete the account until its outcome is known. */
  isDeleting: v.boolean(),
  /** The sessions of accounts that have left. They count for a guest, and for no other account. */
  departedUsage: usageSchema,

  cursor: v.nullable(v.string()),
  /** The server state in which every synced entry is known to exist. */
  checkpoint: v.nullable(v.string()),
  /** True until a comparison of the whole diary with the server's has finished. */
  isRescanning: v.boolean(),
  /** Milliseconds from the phone's clock to the server's. */
  clockOffset: v.number(),
  syncedPreferences: v.nullable(
    v.object({
      content: preferencesSchema,
      updatedAt: v.string(),
      isOnServer: v.boolean(),
    }),
  ),

  /** The end-to-end key that every upload must use. Only the user can clear it. */
  keyId: v.nullable(v.string()),
  undecryptableKeys: v.array(v.string()),
});

/** The part of the account that only the keychain stores. */
export const accountSecretsSchema = v.object({
  token: v.nullable(v.string()),
  recoveryCode: v.nullable(v.string()),
  /** Tokens that the server has yet to revoke. */
  endedTokens: v.array(v.string()),
});

export type Account = v.InferOutput<typeof accountSchema> &
  v.InferOutput<typeof accountSecretsSchema>;

export const GUEST_ACCOUNT: Account = {
  userId: null,
  label: '',
  identityHash: null,
  sentCode: null,
  ownerMigration: null,
  isDeleting: false,
  departedUsage: {},
  cursor: null,
  checkpoint: null,
  isRescanning: false,
  clockOffset: 0,
  syncedPreferences: null,
  keyId: null,
  undecryptableKeys: [],
  token: null,
  recoveryCode: null,
  endedTokens: [],
};

export interface NewSignIn extends SignIn {
  label: string;
  identityHash: string;
}

// The Date header counts whole seconds and arrives late, so a smaller difference is noise.
const CLOCK_NOISE_MS = 5000;

const requestRescan = (account: Account) => {
  account.cursor = null;
  account.checkpoint = null;
  account.isRescanning = true;
  account.undecryptableKeys = [];
  if (account.syncedPreferences) {
    account.syncedPreferences.isOnServer = false;
  }
};

const getEndedTokens = ({ endedTokens, token }: Account) =>
  token ? [...endedTokens, token] : endedTokens;

export const accountSlice = createSlice({
  name: 'account',
  initialState: GUEST_ACCOUNT,
  reducers: {
    sentCodeChanged: (
      account,
      { payload }: PayloadAction<Account['sentCode']>,
    ) => {
      account.sentCode = payload;
    },
    codeRejected: ({ sentCode }) => {
      if (sentCode) {
        sentCode.failedAttempts += 1;
      }
    },
    /** The diary that the phone shows becomes this account's. */
    signedIn: (account, { payload }: PayloadAction<NewSignIn>) => {
      account.ownerMigration ??= {
        previousUserId: account.userId,
        policy: 'transfer',
      };
      if (account.userId !== payload.userId) {
        account.syncedPreferences = null;
        requestRescan(account);
      }
      account.endedTokens = getEndedTokens(account);
      account.sentCode = null;
      account.isDeleting = false;
      Object.assign(account, payload);
    },
    diaryKeptAsGuest: account => ({
      ...GUEST_ACCOUNT,
      endedTokens: getEndedTokens(account),
      departedUsage: account.departedUsage,
      ownerMigration: {
        previousUserId: account.userId,
        policy: 'transfer' as const,
      },
    }),
    ownerMigrationFinished: account => {
      account.ownerMigration = null;
    },
    deletionChanged: (account, { payload }: PayloadAction<boolean>) => {
      account.isDeleting = payload;
    },
    usageDeparted: ({ departedUsage }, { payload }: PayloadAction<Usage>) => {
      for (const [month, sessionCount] of Object.entries(payload)) {
        departedUsage[month] = Math.max(
          departedUsage[month] ?? 0,
          sessionCount,
        );
      }
    },
    tokenRefused: (account, { payload: token }: PayloadAction<string>) => {
      if (account.token === token) {
        account.token = null;
      }
    },
    tokenRevoked: (account, { payload }: PayloadAction<string>) => {
      account.endedTokens = account.endedTokens.filter(
        token => token !== payload,
      );
    },

    cursorAdvanced: (account, { payload }: PayloadAction<string>) => {
      account.cursor = payload;
    },
    checkpointReceived: (account, { payload }: PayloadAction<string>) => {
      account.checkpoint = payload;
    },
    rescanRequested: requestRescan,
    rescanFinished: account => {
      account.isRescanning = false;
    },
    clockOffsetMeasured: (account, { payload }: PayloadAction<number>) => {
      if (Math.abs(payload - account.clockOffset) > CLOCK_NOISE_MS) {
        account.clockOffset = payload;
      }
    },
    preferencesSynced: (
      account,
      { payload }: PayloadAction<Account['syncedPreferences']>,
    ) => {
      account.syncedPreferences = payload;
    },

    keyChanged: (
      account,
      { payload }: PayloadAction<Pick<Account, 'keyId' | 'recoveryCode'>>,
    ) => {
      Object.assign(account, payload);
      requestRescan(account);
    },
    decryptionFailed: (account, { payload }: PayloadAction<EntryKey[]>) => {
      account.undecryptableKeys = [
        ...new Set([...account.undecryptableKeys, ...payload]),
      ];
    },
    decryptionSucceeded: (account, { payload }: PayloadAction<EntryKey[]>) => {
      if (account.undecryptableKeys.length > 0) {
        account.undecryptableKeys = account.undecryptableKeys.filter(
          key => !payload.includes(key),
        );
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLeft, (account, { payload: policy }) => ({
      ...GUEST_ACCOUNT,
      endedTokens: getEndedTokens(account),
      departedUsage: account.departedUsage,
      ownerMigration: { previousUserId: account.userId, policy },
    })),
});

export const {
  checkpointReceived,
  clockOffsetMeasured,
  codeRejected,
  cursorAdvanced,
  decryptionFailed,
  decryptionSucceeded,
  deletionChanged,
  diaryKeptAsGuest,
  keyChanged,
  ownerMigrationFinished,
  preferencesSynced,
  rescanFinished,
  rescanRequested,
  sentCodeChanged,
  signedIn,
  tokenRefused,
  tokenRevoked,
  usageDeparted,
} = accountSlice.actions;
