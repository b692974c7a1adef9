import { getKeyDate } from '../diary/keys';
import { selectSyncStatus } from '../sync/selectors';
import type { RootState } from '../types';

const GUEST_NOTICE_NIGHTS = 7;
// Enough keys to hold that many nights, without a pass over the whole diary.
const INSPECTED_KEYS = 100;

export const selectAccountNotice = (state: RootState) => {
  const { account, diary, notices } = state;
  const status = selectSyncStatus(state);
  if (status === 'ended' || status === 'locked') {
    return status;
  }
  if (notices.trashedEdits) {
    return 'trashedEdits';
  }
  if (notices.damagedState) {
    return 'damagedState';
  }
  if (status !== 'guest') {
    // Until the first pull, it is unknown whether the account has a key.
    return notices.encryptionOffer && !account.keyId && account.checkpoint
      ? 'encryptionOffer'
      : null;
  }
  const countNights = () =>
    new Set(diary.keys.slice(0, INSPECTED_KEYS).map(getKeyDate)).size;
  return notices.guestDiary && countNights() >= GUEST_NOTICE_NIGHTS
    ? 'guestDiary'
    : null;
};

export const selectEncryptionState = ({ account }: RootState) => {
  if (!account.keyId) {
    return 'off';
  }
  return account.recoveryCode ? 'on' : 'locked';
};
