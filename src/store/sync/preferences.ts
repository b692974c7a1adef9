import {
  getPreferences,
  isEncrypted,
  type Preferences,
  type StoredPreferences,
} from '@muhasabah/core';
import { dequal } from 'dequal';
import { preferencesSynced } from '../account/slice';
import { profileChanged } from '../profile';
import type { RootState, Thunk } from '../types';
import { decodePreferences } from './codec';
import type { Run } from './run';

export const selectHasUnsentPreferences = ({
  account,
  profile,
}: RootState): boolean => {
  const synced = account.syncedPreferences;
  return (
    profile.profileComplete &&
    !(synced?.isOnServer && dequal(synced.content, getPreferences(profile)))
  );
};

/** The fields of `local` that this phone has changed since `base`. */
const getLocalChanges = (
  local: Preferences,
  base: Preferences,
): Partial<Preferences> =>
  Object.fromEntries(
    Object.entries(local).filter(
      ([name, value]) => !dequal(value, base[name as keyof Preferences]),
    ),
  );

/** Takes the server's preferences, except for the fields with an unsent change. */
export const receivePreferences =
  (run: Run, remote: StoredPreferences): Thunk =>
  (dispatch, getState) => {
    run.ensureCurrent();
    const { account, profile } = getState();
    const needsEncryption = !!run.key && !isEncrypted(remote.content);
    const content = decodePreferences(remote.content, run.key);
    if (!content || (needsEncryption && !account.isRescanning)) {
      return;
    }
    const synced = account.syncedPreferences;
    const local = getPreferences(profile);
    if (!synced) {
      dispatch(
        profileChanged({
          ...content,
          displayName: content.displayName || local.displayName,
        }),
      );
    } else if (remote.updatedAt > synced.updatedAt) {
      dispatch(
        profileChanged({
          ...content,
          ...getLocalChanges(local, synced.content),
        }),
      );
    }
    dispatch(
      preferencesSynced({
        content,
        updatedAt: remote.updatedAt,
        isOnServer: !needsEncryption,
      }),
    );
  };
