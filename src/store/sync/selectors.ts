import type { RootState } from '../types';
import { selectHasUnsentPreferences } from './preferences';

/** True while the account is encrypted with a key that this phone lacks. */
export const selectIsLocked = ({ account }: RootState): boolean =>
  account.keyId !== null && !account.recoveryCode;

export type SyncStatus =
  | 'guest'
  | 'ended'
  | 'locked'
  | 'offline'
  | 'syncing'
  | 'failed'
  | 'undecryptable'
  | 'upToDate';

export const selectSyncStatus = (state: RootState): SyncStatus => {
  const { account, device, diary, sync } = state;
  if (!account.token) {
    return account.userId ? 'ended' : 'guest';
  }
  if (selectIsLocked(state)) {
    return 'locked';
  }
  if (!device.isOnline) {
    return 'offline';
  }
  if (sync.isRunning || !sync.hasRun) {
    return 'syncing';
  }
  if (sync.problem) {
    return 'failed';
  }
  if (account.undecryptableKeys.length > 0) {
    return 'undecryptable';
  }
  const hasWork =
    account.isRescanning ||
    diary.pendingKeys.length > 0 ||
    selectHasUnsentPreferences(state);
  return hasWork ? 'syncing' : 'upToDate';
};

/** False while the account may hold entries that this phone has never loaded. */
export const selectIsDiaryLoaded = (state: RootState): boolean =>
  !state.account.token ||
  !(state.account.isRescanning || selectIsLocked(state));
