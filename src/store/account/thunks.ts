import type { CodeAttempt, Provider, SignIn } from '@muhasabah/core';
import { accountLeft } from '../events';
import { createProfile, profileChanged } from '../profile';
import { cancelAiCall } from '../reflection/thunks';
import type { AsyncThunk, Thunk } from '../types';
import { finishHandover } from './handover';
import { sentCodeChanged, signedIn } from './slice';

export const PROVIDER_NAMES: Record<Provider, string> = {
  apple: 'Apple',
  google: 'Google',
};

const leave =
  (isErased = false): Thunk =>
  dispatch => {
    dispatch(cancelAiCall());
    dispatch(accountLeft({ isErased }));
  };

const enterAccount =
  (signIn: SignIn, label: string): AsyncThunk =>
  (dispatch, getState) => {
    const { userId } = getState().account;
    if (userId && userId !== signIn.userId) {
      dispatch(leave());
    }
    dispatch(signedIn({ ...signIn, label }));
    return dispatch(finishHandover());
  };

export const requestCode =
  (email: string): AsyncThunk =>
  async (dispatch, getState, { api, services }) => {
    await api.auth.requestCode({
      email,
      language: getState().profile.language,
    });
    dispatch(sentCodeChanged({ email, sentAt: services.now().getTime() }));
  };

export const signInWithCode =
  (attempt: CodeAttempt): AsyncThunk =>
  async (dispatch, _, { api }) =>
    dispatch(enterAccount(await api.auth.verifyCode(attempt), attempt.email));

export const signInWithProvider =
  (provider: Provider): AsyncThunk =>
  async (dispatch, _, { api, services }) => {
    const proof = await services.identityProviders[provider]?.();
    if (proof) {
      const signIn = await api.auth.verifyIdentity({ provider, ...proof });
      await dispatch(enterAccount(signIn, PROVIDER_NAMES[provider]));
    }
  };

export const signOut =
  (): AsyncThunk =>
  (dispatch, getState, { api }) => {
    const { token } = getState().account;
    if (token) {
      // Signing out works offline: the phone forgets the token whether or not the server hears.
      api.auth.signOut(token).catch(() => {});
    }
    dispatch(leave());
    return dispatch(finishHandover());
  };

/** Clears the phone only once the server has confirmed. */
export const deleteAccount =
  (): AsyncThunk =>
  async (dispatch, getState, { api, services }) => {
    await api.auth.deleteAccount(getState().account.token);
    dispatch(leave(true));
    dispatch(profileChanged(createProfile(services)));
    await dispatch(finishHandover());
  };
