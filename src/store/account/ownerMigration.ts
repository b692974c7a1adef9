import { mergeEntries } from '@muhasabah/core';
import { toBatches } from '../../utils/steps';
import { getReadableEntries } from '../diary/entryRows';
import { getEntryKey, hasKey } from '../diary/keys';
import { countAccountSessions } from '../diary/sessions';
import { diaryOpened } from '../diary/slice';
import { type StoredEntry, toUnsentEntry } from '../diary/storedEntry';
import { draftsRestored } from '../drafts/slice';
import type { EntryPolicy } from '../events';
import { observanceRestored } from '../observance';
import { reflectionRestored } from '../reflection/slice';
import { refreshStreak } from '../streakReplay';
import type { AsyncThunk, ThunkTools } from '../types';
import { type Account, keyChanged, ownerMigrationFinished } from './slice';

/** What happens to a row of `ownerId`, or null if it already belongs to the account. */
const getEntryPolicy = (
  ownerId: string | null,
  { userId, ownerMigration }: Account,
): EntryPolicy | null => {
  if (ownerId === userId) {
    return null;
  }
  if (ownerId === null) {
    return 'transfer';
  }
  return ownerId === ownerMigration?.previousUserId
    ? ownerMigration.policy
    : 'hold';
};

const migrateEntryRows = async (
  { rows, held }: ThunkTools,
  account: Account,
) => {
  const { keys, pendingKeys } = await rows.listKeys();
  const isHeld = (entry: StoredEntry) => {
    const policy = getEntryPolicy(entry.ownerId, account);
    return (
      policy === 'hold' ||
      (policy === 'holdUnsent' && hasKey(pendingKeys, getEntryKey(entry)))
    );
  };

  for (const batch of toBatches(keys)) {
    const result = await rows.read(batch);
    const foreign = getReadableEntries(result).filter(
      ({ ownerId }) => ownerId !== account.userId,
    );
    const transferred = foreign.filter(
      ({ ownerId }) => getEntryPolicy(ownerId, account) === 'transfer',
    );
    const leaving = foreign.filter(entry => !transferred.includes(entry));
    // A damaged row has no readable owner, so it leaves whenever an account does.
    const damagedKeys =
      account.ownerMigration?.policy === 'transfer' ? [] : result.damagedKeys;

    await rows.write(
      transferred.map(entry => toUnsentEntry(entry, account.userId)),
    );
    await held.writeEntries(leaving.filter(isHeld));
    await rows.copyDamagedRows(damagedKeys);
    await rows.remove([...leaving.map(getEntryKey), ...damagedKeys]);
  }
  if (!account.userId) {
    await rows.unmark(pendingKeys);
  }
};

const migrateTrash = async (
  { trash }: ThunkTools,
  account: Account,
  formerUserIds: string[],
) => {
  const items = await trash.readAll();
  const transferred = items.filter(
    ({ entry: { ownerId } }) =>
      getEntryPolicy(ownerId, account) === 'transfer' ||
      formerUserIds.some(id => id === ownerId),
  );
  const erased = items.filter(
    ({ entry }) => getEntryPolicy(entry.ownerId, account) === 'erase',
  );
  await trash.write(
    transferred.map(item => ({
      ...item,
      entry: toUnsentEntry(item.entry, account.userId),
    })),
  );
  await trash.remove(erased.map(({ id }) => id));
};

const returnHeldEntries = async (
  { rows, held }: ThunkTools,
  formerUserId: string,
  userId: string,
) => {
  for (const keys of toBatches(await held.listKeys(formerUserId))) {
    const entries = await held.readEntries(formerUserId, keys);
    // A backup restored in the meantime can have put the same entry in the diary.
    const present = await rows.read(keys);
    await rows.copyDamagedRows(present.damagedKeys);
    await rows.write(
      entries.map(entry => {
        const stored = present.entries[getEntryKey(entry)];
        const [first, second] =
          entry.deleted && stored ? [stored, entry] : [entry, stored];
        return toUnsentEntry(
          second ? mergeEntries(first, second) : first,
          userId,
        );
      }),
    );
    await held.removeEntries(formerUserId, entries.map(getEntryKey));
  }
};

/** Brings back what this person left on the phone, also under an earlier user id. Resolves to those ids. */
const returnHeldData =
  (userId: string, identityHash: string | null): AsyncThunk<string[]> =>
  async (dispatch, getState, tools) => {
    const states = (await tools.held.readStates()).filter(
      state =>
        state.userId === userId ||
        (identityHash && state.identityHash === identityHash),
    );
    const formerUserIds = [
      ...new Set([userId, ...states.map(state => state.userId)]),
    ];
    for (const formerUserId of formerUserIds) {
      await returnHeldEntries(tools, formerUserId, userId);
    }
    if (getState().account.userId !== userId) {
      throw new Error('userId changed during the owner migration');
    }
    for (const { drafts, reflection, observance, keyId } of states) {
      dispatch(draftsRestored(drafts));
      dispatch(reflectionRestored(reflection));
      dispatch(observanceRestored(observance));
      if (keyId && !getState().account.keyId) {
        dispatch(keyChanged({ keyId, recoveryCode: null }));
      }
    }
    await tools.writeState();
    return formerUserIds;
  };

/** Makes the rows on disk match the account. Every step can be repeated after a kill. */
export const finishOwnerMigration =
  (): AsyncThunk => (dispatch, getState, tools) =>
    tools.rows.runExclusive(async () => {
      const { account } = getState();
      const { userId, identityHash, ownerMigration } = account;
      if (!ownerMigration) {
        return;
      }
      await tools.writeState();
      await migrateEntryRows(tools, account);
      const formerUserIds = userId
        ? await dispatch(returnHeldData(userId, identityHash))
        : [];
      await migrateTrash(tools, account, formerUserIds);
      await Promise.all(formerUserIds.map(tools.held.removeState));
      if (ownerMigration.policy === 'erase' && ownerMigration.previousUserId) {
        await tools.held.eraseAll(ownerMigration.previousUserId);
      }

      const diary = await tools.rows.open();
      if (getState().account.userId === userId) {
        dispatch(diaryOpened(diary));
        dispatch(refreshStreak());
        dispatch(ownerMigrationFinished());
        await dispatch(countAccountSessions());
      }
    });
