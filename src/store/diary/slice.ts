import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Listing, ReadEntries } from './entryRows';
import { keyOf, newestFirst } from './keys';
import type { StoredEntry } from './storedEntry';

/** How many of the newest entries are in memory before a screen asks for more. */
export const RECENT_ENTRIES = 10;

interface DiaryState extends Listing {
  loaded: ReadEntries;
}

const initialState: DiaryState = { keys: [], pendingKeys: [], loaded: {} };

const withWritten = (diary: DiaryState, entries: StoredEntry[]): DiaryState => {
  const added = new Set(entries.map(keyOf));
  diary.keys.forEach(key => added.delete(key));
  const keys = added.size ? newestFirst([...diary.keys, ...added]) : diary.keys;

  const recent = keys.slice(0, RECENT_ENTRIES);
  const pending = new Set(diary.pendingKeys);
  const loaded = { ...diary.loaded };
  for (const entry of entries) {
    const key = keyOf(entry);
    if (key in loaded || recent.includes(key)) {
      loaded[key] = entry;
    }
    if (entry.syncState === 'pending') {
      pending.add(key);
    }
  }
  return { keys: freeze(keys), pendingKeys: freeze([...pending]), loaded };
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryListed: (_, { payload }: PayloadAction<Listing>) => ({
      ...payload,
      loaded: {},
    }),
    entriesRead: (diary, { payload }: PayloadAction<ReadEntries>) => {
      diary.loaded = { ...original(diary.loaded), ...payload };
    },
    entriesWritten: (diary, { payload }: PayloadAction<StoredEntry[]>) =>
      withWritten(original(diary)!, payload),
  },
});

export const { diaryListed, entriesRead, entriesWritten } = diarySlice.actions;
