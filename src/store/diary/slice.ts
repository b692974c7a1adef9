import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { accountLeft } from '../events';
import { type Diary, type ReadResult, RECENT_ENTRIES } from './entryRows';
import { addKeys, type EntryKey, getEntryKey, removeKeys } from './keys';
import { isPending, type StoredEntry } from './storedEntry';

interface DiaryState extends Diary {
  /** Rises whenever the stored entries change, so that reports know when to read again. */
  revision: number;
}

const initialState: DiaryState = {
  keys: [],
  pendingKeys: [],
  loaded: {},
  damagedKeys: [],
  revision: 0,
};

// Works on plain arrays: through Immer's drafts, ten years of keys would each be visited.
const applyWrites = (diary: DiaryState, entries: StoredEntry[]): DiaryState => {
  const writtenKeys = entries.map(getEntryKey);
  const keys = addKeys(diary.keys, writtenKeys);
  const pendingKeys = addKeys(
    diary.pendingKeys,
    entries.filter(isPending).map(getEntryKey),
  );
  const recent = keys.slice(0, RECENT_ENTRIES);
  const loaded = { ...diary.loaded };
  for (const entry of entries) {
    const key = getEntryKey(entry);
    if (key in loaded || recent.includes(key)) {
      loaded[key] = entry;
    }
  }
  return {
    keys: freeze(keys),
    pendingKeys: freeze(pendingKeys),
    loaded,
    damagedKeys: removeKeys(diary.damagedKeys, writtenKeys),
    revision: diary.revision + 1,
  };
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryOpened: ({ revision }, { payload }: PayloadAction<Diary>) => ({
      ...payload,
      revision: revision + 1,
    }),
    entriesRead: (diary, { payload }: PayloadAction<ReadResult>) => {
      const { loaded, damagedKeys } = original(diary)!;
      diary.loaded = freeze({ ...loaded, ...payload.entries });
      diary.damagedKeys = addKeys(
        damagedKeys.filter(key => !payload.entries[key]),
        payload.damagedKeys,
      );
    },
    damagedRowsFound: (diary, { payload }: PayloadAction<EntryKey[]>) => {
      diary.damagedKeys = addKeys(original(diary.damagedKeys)!, payload);
    },
    entriesMarked: (diary, { payload }: PayloadAction<EntryKey[]>) => {
      diary.pendingKeys = freeze(
        addKeys(original(diary.pendingKeys)!, payload),
      );
    },
    entriesWritten: (diary, { payload }: PayloadAction<StoredEntry[]>) =>
      applyWrites(original(diary)!, payload),
    entriesUnmarked: (diary, { payload }: PayloadAction<EntryKey[]>) => {
      diary.pendingKeys = freeze(
        removeKeys(original(diary.pendingKeys)!, payload),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLeft, ({ revision }) => ({
      ...initialState,
      revision: revision + 1,
    })),
});

export const {
  damagedRowsFound,
  diaryOpened,
  entriesMarked,
  entriesRead,
  entriesUnmarked,
  entriesWritten,
} = diarySlice.actions;
