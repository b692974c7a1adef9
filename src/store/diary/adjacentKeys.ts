import type { AsyncThunk } from '../types';
import { RECENT_ENTRIES } from './entryRows';
import { type EntryKey } from './keys';
import { loadEntries } from './thunks';

export interface AdjacentKeys {
  older?: EntryKey;
  newer?: EntryKey;
}

/** The first of `keys` that holds an entry, which is then in memory. */
const findLiveKey =
  (keys: EntryKey[]): AsyncThunk<EntryKey | undefined> =>
  async (dispatch, getState) => {
    for (let index = 0; index < keys.length; index++) {
      const key = keys[index]!;
      if (!getState().diary.loaded[key]) {
        await dispatch(loadEntries(keys.slice(index, index + RECENT_ENTRIES)));
      }
      if (getState().diary.loaded[key]?.deleted === false) {
        return key;
      }
    }
    return undefined;
  };

export const findAdjacentKeys =
  (key: EntryKey): AsyncThunk<AdjacentKeys> =>
  async (dispatch, getState) => {
    const { keys } = getState().diary;
    const index = keys.indexOf(key);
    return {
      older: await dispatch(findLiveKey(keys.slice(index + 1))),
      newer: await dispatch(findLiveKey(keys.slice(0, index).reverse())),
    };
  };
