import {
  addDays,
  ERASED_CONTENT,
  getNight,
  type LocalDate,
  replayStreak,
} from '@muhasabah/core';
import { draftDropped } from '../drafts/slice';
import { streakReplayed } from '../streak';
import type { AsyncThunk, Thunk } from '../types';
import type { Diary } from './entryRows';
import { type EntryKey, getKeyDate, getKeyId, getKeysBetween } from './keys';
import { diaryOpened, entriesRead, entriesWritten } from './slice';
import { type StoredEntry, toUnsentEntry, withoutVersion } from './storedEntry';

export const loadEntries =
  (keys: EntryKey[]): AsyncThunk =>
  (dispatch, _, { rows }) =>
    rows.runExclusive(async () => {
      dispatch(entriesRead(await rows.readEach(keys)));
    });

/** Replays the stored streak over the entry dates. Pass `savedNight` if no other date changed. */
export const refreshStreak =
  (savedNight?: LocalDate): Thunk =>
  (dispatch, getState, { services }) => {
    const { streak, diary } = getState();
    const { lastDate } = streak;
    const tonight = getNight(services.now());
    // A `savedNight` on or after `lastDate` cannot join an older run, so older keys are skipped.
    const keys =
      savedNight && lastDate && savedNight >= lastDate
        ? getKeysBetween(diary.keys, lastDate, addDays(tonight, 1))
        : diary.keys;
    const nights = keys.map(getKeyDate);
    dispatch(streakReplayed(replayStreak(streak, nights, tonight)));
  };

export const openDiary =
  (diary: Diary): Thunk =>
  dispatch => {
    dispatch(diaryOpened(diary));
    dispatch(refreshStreak());
  };

/** Gets the stored entry (null if unreadable), and returns what to write in its place, if anything. */
type Update = (
  stored: StoredEntry | null | undefined,
  index: number,
) => StoredEntry | undefined;

/** The one way to write entries. Resolves only once they are on disk. */
export const updateEntries =
  (keys: EntryKey[], update: Update): AsyncThunk =>
  (dispatch, getState, { rows }) => {
    const { userId } = getState().account;
    const isSameDiary = () => !userId || userId === getState().account.userId;
    return rows.runExclusive(async () => {
      const stored = await rows.read(keys);
      const updated = isSameDiary()
        ? keys.flatMap((key, index) => update(stored[key], index) ?? [])
        : [];
      if (updated.length > 0) {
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
        if (stored === null) {
          throw new Error('An unreadable entry is never written over');
        }
        const changed = change(stored);
        return changed && toUnsentEntry(changed, getState().account.userId);
      }),
    );

/** By the server's clock, and later than the version being edited however wrong the phone's is. */
export const getEditTime =
  (previous?: StoredEntry): Thunk<string> =>
  (_, getState, { services }) => {
    const now = services.now().getTime() + getState().account.clockOffset;
    return new Date(
      Math.max(now, previous ? Date.parse(previous.updatedAt) + 1 : 0),
    ).toISOString();
  };

export const deleteEntry =
  (key: EntryKey): AsyncThunk =>
  async dispatch => {
    await dispatch(
      changeEntry(
        key,
        stored =>
          stored && {
            ...stored,
            ...ERASED_CONTENT,
            otherVersions: [],
            deleted: true,
            updatedAt: dispatch(getEditTime(stored)),
          },
      ),
    );
    dispatch(draftDropped(getKeyId(key)));
  };

/** Not an edit: `updatedAt` stays, so it cannot beat a real edit made elsewhere. */
export const dismissVersion = (key: EntryKey, versionId: string): AsyncThunk =>
  changeEntry(key, stored => stored && withoutVersion(stored, versionId));
