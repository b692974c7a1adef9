import { deriveDiaryKey, type DiaryKey } from '../../utils/encryption/diaryKey';
import { checkpointReceived } from '../account/slice';
import type { AsyncThunk, Thunk } from '../types';

/** One pass of sync, tied to the sign-in and the key that began it. */
export interface Run {
  userId: string;
  key: DiaryKey | null;
  /** Throws once the sign-in or the key has changed, so that a late response changes nothing. */
  ensureCurrent(): void;
}

/** Returns null without a sign-in. */
export const createRun = (): Thunk<Run | null> => (_, getState) => {
  const { token, userId, recoveryCode } = getState().account;
  if (!token || !userId) {
    return null;
  }
  return {
    userId,
    key: recoveryCode ? deriveDiaryKey(recoveryCode) : null,
    ensureCurrent: () => {
      const { account } = getState();
      if (account.token !== token || account.recoveryCode !== recoveryCode) {
        throw new Error('The token or the recovery code changed during sync');
      }
    },
  };
};

/** Must reach the disk before any entry of the same response counts as synced. */
export const saveCheckpoint =
  (run: Run, checkpoint: string): AsyncThunk =>
  (dispatch, _, { writeState }) => {
    run.ensureCurrent();
    dispatch(checkpointReceived(checkpoint));
    return writeState();
  };
