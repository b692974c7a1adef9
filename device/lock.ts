import { Platform, Settings } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Lock, UnlockPrompt } from '../src/services/lock';
import SecureWindow from './specs/NativeSecureWindow';

const service = 'app-lock';

/**
 * Stores an item that only the owner can read, then reads it. The item is new every time, so no
 * change of fingerprints or passcode can have invalidated it.
 */
const challenge = async (authenticationPrompt: UnlockPrompt) => {
  const guarded = {
    service,
    authenticationPrompt,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  };
  await resetGenericPassword({ service });
  // Android asks at the write, and its answer covers the read. iOS asks at the read.
  await setGenericPassword('owner', 'present', {
    ...guarded,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Left to choose, Android may take a store that asks for nothing.
    storage: STORAGE_TYPE.AES_GCM,
  });
  return Boolean(await getGenericPassword(guarded));
};

export const createLock = (): Lock => {
  let openPrompt: Promise<boolean> | undefined;
  return {
    isAvailable: isPasscodeAuthAvailable,
    verifyOwner: prompt =>
      (openPrompt ??= challenge(prompt)
        .catch(() => false)
        .finally(() => {
          openPrompt = undefined;
        })),
    setPrivate: isPrivate => {
      if (Platform.OS === 'ios') {
        // SceneDelegate.swift reads this.
        Settings.set({ coversAppSwitcher: isPrivate });
      } else {
        SecureWindow?.setSecure(isPrivate);
      }
    },
  };
};
