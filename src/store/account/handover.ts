import { toBatches } from '../../utils/steps';
import { type EntryRows, getReadableEntries } from '../diary/entryRows';
import { type EntryKey, getEntryKey } from '../diary/keys';
import { isPending, toUnsentEntry } from '../diary/storedEntry';
import { openDiary } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import { type Account, handoverFinished } from './slice';

/** Gives a guest's entries to the account, and takes anyone else's out of the diary. */
const sortByOwner = async (
  rows: EntryRows,
  keys: EntryKey[],
  { userId, handover }: Account,
) => {
  const found = await rows.read(keys);
  const entries = getReadableEntries(found);
  const guests = entries.filter(({ ownerId }) => userId && !ownerId);
  const foreign = entries.filter(
    ({ ownerId }) => ownerId && ownerId !== userId,
  );
  const erasedUnreadable = keys.filter(
    key => handover?.erasedUserId && !found[key],
  );

  await rows.write(guests.map(entry => toUnsentEntry(entry, userId)));
  await rows.hold(
    foreign.filter(
      entry => isPending(entry) && entry.ownerId !== handover?.erasedUserId,
    ),
  );
  await rows.remove([...foreign.map(getEntryKey), ...erasedUnreadable]);
};

const returnHeldEdits = async (rows: EntryRows, userId: string) => {
  for (const keys of toBatches(await rows.listHeld(userId))) {
    const held = getReadableEntries(await rows.readHeld(userId, keys));
    // A backup restored in the meantime can have put the same entry in the diary.
    const present = await rows.read(keys);
    await rows.write(
      held.filter(
        entry =>
          entry.updatedAt >= (present[getEntryKey(entry)]?.updatedAt ?? ''),
      ),
    );
    await rows.release(held);
  }
};

/** Makes the entries on disk match the account. Every step can be repeated after a kill. */
export const finishHandover =
  (): AsyncThunk =>
  (dispatch, getState, { rows, writeState }) =>
    rows.runExclusive(async () => {
      const { account } = getState();
      if (!account.handover) {
        return;
      }
      await writeState();
      for (const keys of toBatches((await rows.list()).keys)) {
        await sortByOwner(rows, keys, account);
      }
      if (account.userId) {
        await returnHeldEdits(rows, account.userId);
      }
      const diary = await rows.open();
      if (getState().account.userId === account.userId) {
        dispatch(openDiary(diary));
        dispatch(handoverFinished());
      }
    });
