import {
  findOrphanedCopy,
  type LocalDate,
  removeOtherVersion,
} from '@muhasabah/core';
import { refreshStreak } from '../streakReplay';
import type { AsyncThunk, Thunk } from '../types';
import { type Diary, getReadableEntries } from './entryRows';
import { type EntryKey, getEntryKey, getKeysBetween } from './keys';
import { diaryOpened, entriesRead, entriesWritten } from './slice';
import { type StoredEntry, toUnsentEntry } from './storedEntry';

export const loadEntries =
  (keys: EntryKey[]): AsyncThunk =>
  (dispatch, _, { rows }) =>
    rows.runExclusive(async () => {
      dispatch(entriesRead(await rows.readEach(keys)));
    });

/** Includes deleted entries. */
export const readNightEntries =
  (night: LocalDate): AsyncThunk<StoredEntry[]> =>
  async (_, getState, { rows }) =>
    getReadableEntries(
      await rows.readEach(getKeysBetween(getState().diary.keys, night, night)),
    );

export const openDiary =
  (diary: Diary): Thunk =>
  (dispatch, getState) => {
    dispatch(diaryOpened(diary));
    dispatch(refreshStreak(getState().device.tonight));
  };

/** `stored` is undefined for a missing or damaged row. Returns the entry to write, if any. */
type Update = (
  stored: StoredEntry | undefined,
  index: number,
) => StoredEntry | undefined;

/** Resolves once the updated entries are on disk. A damaged row is copied before it is overwritten. */
export const updateEntries =
  (keys: EntryKey[], update: Update): AsyncThunk =>
  (dispatch, getState, { rows }) => {
    const { userId } = getState().account;
    const isSameDiary = () => !userId || userId === getState().account.userId;
    return rows.runExclusive(async () => {
      const { entries, damagedKeys } = await rows.read(keys);
      const updated = isSameDiary()
        ? keys.flatMap((key, index) => update(entries[key], index) ?? [])
        : [];
      if (updated.length > 0) {
        const updatedKeys = updated.map(getEntryKey);
        await rows.copyDamagedRows(
          damagedKeys.filter(key => updatedKeys.includes(key)),
        );
        await rows.write(updated);
        if (isSameDiary()) {
          dispatch(entriesWritten(updated));
        }
      }
    });
  };

/** A change by the user, which sync then has to send. */
export const changeEntry =
  (
    key: EntryKey,
    change: (stored?: StoredEntry) => StoredEntry | undefined,
  ): AsyncThunk =>
  (dispatch, getState) =>
    dispatch(
      updateEntries([key], stored => {
        const changed = change(stored);
        return changed && toUnsentEntry(changed, getState().account.userId);
      }),
    );

/** By the server's clock, and later than `previousTime` however wrong the phone's clock is. */
export const getEditTime =
  (previousTime?: string | null): Thunk<string> =>
  (_, getState, { services }) => {
    const now = services.now().getTime() + getState().account.clockOffset;
    return new Date(
      Math.max(now, previousTime ? Date.parse(previousTime) + 1 : 0),
    ).toISOString();
  };

/**
 * Removes "(device)" from an entry whose counterpart is deleted. The entry is uploaded again, so
 * the server's label replaces this one if the deletion is ignored or undone.
 */
export const relabelNight =
  (night: LocalDate): AsyncThunk =>
  async dispatch => {
    const orphan = findOrphanedCopy(await dispatch(readNightEntries(night)));
    if (orphan) {
      await dispatch(
        changeEntry(
          getEntryKey(orphan),
          stored => stored && { ...stored, deviceCopy: false },
        ),
      );
    }
  };

export const dismissVersion = (key: EntryKey, versionId: string): AsyncThunk =>
  changeEntry(key, stored => stored && removeOtherVersion(stored, versionId));

/** The star has its own time, so it neither wins against nor conflicts with a text edit. */
export const setFavourite =
  (key: EntryKey, favourite: boolean): AsyncThunk =>
  dispatch =>
    dispatch(
      changeEntry(
        key,
        stored =>
          stored && {
            ...stored,
            favourite,
            favouriteUpdatedAt: dispatch(
              getEditTime(stored.favouriteUpdatedAt),
            ),
          },
      ),
    );
