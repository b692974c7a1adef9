import { CODE_MINUTES, type CodeAttempt, type Provider } from '@muhasabah/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { jwtDecode } from 'jwt-decode';
import { getFailure } from '../../api/http';
import type { AsyncThunk } from '../types';
import { leaveAccount } from './leave';
import { finishOwnerMigration } from './ownerMigration';
import {
  type Account,
  codeRejected,
  type NewSignIn,
  sentCodeChanged,
  signedIn,
} from './slice';

export const PROVIDER_NAMES: Record<Provider, string> = {
  apple: 'Apple',
  google: 'Google',
};

const hashIdentity = (identity: string) =>
  bytesToHex(sha256(utf8ToBytes(identity)));

/** Whether the diary on the phone belongs to a different person than `signIn`. */
export const isAnotherPerson = (
  account: Account,
  signIn: NewSignIn,
): boolean => {
  // A sign-in from format 1 has no `identityHash`, but its label is the address if it used one.
  const identityHash = account.identityHash ?? hashIdentity(account.label);
  return (
    account.userId !== null &&
    account.userId !== signIn.userId &&
    identityHash !== signIn.identityHash
  );
};

/** Another person's diary is hidden first, unless `transfersDiary` adds it to the new account. */
export const enterAccount =
  (signIn: NewSignIn, transfersDiary = false): AsyncThunk =>
  async (dispatch, getState) => {
    await dispatch(finishOwnerMigration());
    if (isAnotherPerson(getState().account, signIn) && !transfersDiary) {
      await dispatch(leaveAccount('hold'));
    }
    dispatch(signedIn(signIn));
    await dispatch(finishOwnerMigration());
  };

export const isCodeUnexpired = (
  sentCode: Account['sentCode'],
  now: Date,
): boolean =>
  sentCode !== null &&
  Math.abs(now.getTime() - sentCode.sentAt) < CODE_MINUTES * 60_000;

export const requestCode =
  (email: string): AsyncThunk =>
  async (dispatch, getState, { api, services }) => {
    await api.auth.requestCode({
      email,
      language: getState().profile.language,
    });
    dispatch(
      sentCodeChanged({
        email,
        sentAt: services.now().getTime(),
        failedAttempts: 0,
      }),
    );
  };

export const verifyCode =
  (attempt: CodeAttempt): AsyncThunk<NewSignIn> =>
  async (dispatch, _, { api }) => {
    try {
      const signIn = await api.auth.verifyCode(attempt);
      return {
        ...signIn,
        label: attempt.email,
        identityHash: hashIdentity(attempt.email),
      };
    } catch (error) {
      if (getFailure(error) === 'unauthorized') {
        dispatch(codeRejected());
      }
      throw error;
    }
  };

/** Resolves to null if the user cancels. */
export const verifyProvider =
  (provider: Provider): AsyncThunk<NewSignIn | null> =>
  async (_dispatch, _getState, { api, services }) => {
    const proof = await services.identityProviders[provider]?.();
    if (!proof) {
      return null;
    }
    const signIn = await api.auth.verifyIdentity({ provider, ...proof });
    const { sub } = jwtDecode(proof.identityToken);
    return {
      ...signIn,
      label: PROVIDER_NAMES[provider],
      identityHash: hashIdentity(`${provider}:${sub}`),
    };
  };
