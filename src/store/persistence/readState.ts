import type { Profile } from '@muhasabah/core';
import type { Services } from '../../services';
import { type Account, GUEST_ACCOUNT } from '../account/slice';
import { DAMAGED_PREFIX, type Diary } from '../diary/entryRows';
import { noticesSlice } from '../notices';
import { createProfile } from '../profile';
import type { Credentials } from './keychain';
import { parseStateRow, type StoredState } from './storedState';

export const STATE_KEY = 'state';
export const STATE_ROW = `persist:${STATE_KEY}`;
/** Written with `STATE_ROW` in one transaction, and read only if that row is damaged. */
export const STATE_COPY_ROW = 'state-copy';

type LaunchState = Omit<StoredState, 'account'> & { account: Account };

const addCredentials = (
  stored: StoredState['account'],
  credentials?: Credentials,
): Account => {
  const account = { ...GUEST_ACCOUNT, ...stored };
  if (!credentials) {
    return account;
  }
  if (credentials.userId === account.userId) {
    return { ...account, ...credentials };
  }
  // iOS keeps the keychain when the app is uninstalled.
  const { token, endedTokens } = credentials;
  return {
    ...account,
    endedTokens: token ? [...endedTokens, token] : endedTokens,
  };
};

const recoverAccount = (
  { loaded }: Diary,
  credentials?: Credentials,
): Account => ({
  ...GUEST_ACCOUNT,
  userId: Object.values(loaded)[0]?.ownerId ?? null,
  ...credentials,
  ownerMigration: { previousUserId: null, policy: 'transfer' },
});

// The lock stays on unless the damaged row still shows that it was off.
const recoverProfile = (services: Services, damagedRow: string): Profile => ({
  ...createProfile(services),
  profileComplete: true,
  appLock: !damagedRow.includes('\\"appLock\\":false'),
});

/** Rejects, and writes nothing, if the disk fails. A damaged row is kept, and its state is recovered. */
export const readState = async (
  services: Services,
  diary: Diary,
  credentials?: Credentials,
): Promise<LaunchState> => {
  const { storage } = services;
  const row = await storage.getItem(STATE_ROW);
  if (row === null && diary.keys.length === 0) {
    return {
      profile: createProfile(services),
      account: addCredentials(undefined, credentials),
    };
  }

  const { slices, isIntact } = parseStateRow(row);
  if (!isIntact) {
    Object.assign(
      slices,
      parseStateRow(await storage.getItem(STATE_COPY_ROW)).slices,
    );
    await storage.setItem(DAMAGED_PREFIX + STATE_KEY, row ?? '');
    slices.notices = {
      ...(slices.notices ?? noticesSlice.getInitialState()),
      damagedState: true,
    };
  }
  return {
    ...slices,
    profile: slices.profile ?? recoverProfile(services, row ?? ''),
    account:
      isIntact || slices.account
        ? addCredentials(slices.account, credentials)
        : recoverAccount(diary, credentials),
  };
};
