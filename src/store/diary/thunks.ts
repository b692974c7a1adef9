import { ERASED_CONTENT, nightOf, replayStreak } from '@muhasabah/core';
import { draftDropped } from '../drafts/slice';
import { streakReplayed } from '../streak';
import type { AsyncThunk, Thunk } from '../types';
import type { Listing } from './entryRows';
import { dateOfKey, type EntryKey, idOfKey } from './keys';
import {
  diaryListed,
  entriesRead,
  entriesWritten,
  RECENT_ENTRIES,
} from './slice';
import type { StoredEntry } from './storedEntry';

export const loadEntries =
  (keys: EntryKey[]): AsyncThunk =>
  (dispatch, _, { rows }) =>
    rows.inTurn(async () => {
      dispatch(entriesRead(await rows.readWhatOpens(keys)));
    });

export const refreshStreak =
  (): Thunk =>
  (dispatch, getState, { services }) => {
    const { streak, diary } = getState();
    const nights = diary.keys.map(dateOfKey);
    dispatch(
      streakReplayed(replayStreak(streak, nights, nightOf(services.now()))),
    );
  };

export const openDiary =
  (listing: Listing): AsyncThunk =>
  dispatch => {
    dispatch(diaryListed(listing));
    dispatch(refreshStreak());
    return dispatch(loadEntries(listing.keys.slice(0, RECENT_ENTRIES)));
  };

/** The one way for a user to change an entry. Resolves only once the change is on disk. */
export const changeEntry =
  (
    key: EntryKey,
    change: (stored?: StoredEntry) => StoredEntry | undefined,
  ): AsyncThunk =>
  (dispatch, _, { rows }) =>
    rows.inTurn(async () => {
      const stored = (await rows.read([key]))[key];
      if (stored === null) {
        throw new Error('An unreadable entry is never written over');
      }
      const changed = change(stored);
      if (changed) {
        await rows.write([changed]);
        dispatch(entriesWritten([changed]));
      }
    });

/** Later than the version being edited, however wrong the phone's clock is. */
export const timeOfEdit =
  (previous?: StoredEntry): Thunk<string> =>
  (_, __, { services }) =>
    new Date(
      Math.max(
        services.now().getTime(),
        previous ? Date.parse(previous.updatedAt) + 1 : 0,
      ),
    ).toISOString();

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
            updatedAt: dispatch(timeOfEdit(stored)),
          },
      ),
    );
    dispatch(draftDropped(idOfKey(key)));
  };
