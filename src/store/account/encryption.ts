import { deriveDiaryKey } from '../../utils/encryption/diaryKey';
import {
  parseRecoveryCode,
  RecoveryCodeError,
} from '../../utils/encryption/recoveryCode';
import { syncDiary } from '../sync/thunks';
import type { AsyncThunk } from '../types';
import { keyChanged } from './slice';

/** Stores the key. Sync then registers it and replaces the server's plain rows, also after a kill. */
export const enableEncryption =
  (recoveryCode: string): AsyncThunk =>
  async (dispatch, getState, { writeState }) => {
    if (!getState().account.keyId) {
      dispatch(
        keyChanged({ keyId: deriveDiaryKey(recoveryCode).id, recoveryCode }),
      );
      await writeState();
    }
  };

/** Rejects with a `RecoveryCodeError` unless `input` is the account's recovery code. */
export const unlockDiary =
  (input: string): AsyncThunk =>
  async (dispatch, getState, { writeState }) => {
    const recoveryCode = parseRecoveryCode(input);
    const keyId = deriveDiaryKey(recoveryCode).id;
    if (keyId !== getState().account.keyId) {
      throw new RecoveryCodeError('otherKey');
    }
    dispatch(keyChanged({ keyId, recoveryCode }));
    await writeState();
  };

/** Deletes the account's encrypted diary. The entries on this phone stay, and upload unencrypted. */
export const resetEncryptedDiary =
  (): AsyncThunk =>
  async (dispatch, getState, { api, writeState }) => {
    // Learns the account's current key id.
    await dispatch(syncDiary());
    const { keyId } = getState().account;
    if (keyId) {
      await api.encryption.deleteDiary(keyId);
      dispatch(keyChanged({ keyId: null, recoveryCode: null }));
      await writeState();
    }
  };
