import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { accountLeft } from '../events';
import { type Diary, type ReadEntries, RECENT_ENTRIES } from './entryRows';
import { addKeys, type EntryKey, getEntryKey } from './keys';
import { isPending, type StoredEntry } from './storedEntry';

interface DiaryState extends Diary {
  /** Rises with every write, so that reports know when to read again. */
  revision: number;
}

const initialState: DiaryState = {
  keys: [],
  pendingKeys: [],
  loaded: {},
  revision: 0,
};

// Works on plain arrays: through Immer's drafts, ten years of keys would each be visited.
const withWritten = (diary: DiaryState, entries: StoredEntry[]): DiaryState => {
  const keys = addKeys(diary.keys, entries.map(getEntryKey));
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
    revision: diary.revision + 1,
  };
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryOpened: ({ revision }, { payload }: PayloadAction<Diary>) => ({
      ...payload,
      revision,
    }),
    entriesRead: (diary, { payload }: PayloadAction<ReadEntries>) => {
      diary.loaded = freeze({ ...original(diary.loaded), ...payload });
    },
    entriesWritten: (diary, { payload }: PayloadAction<StoredEntry[]>) =>
      withWritten(original(diary)!, payload),
    entriesUnmarked: (diary, { payload }: PayloadAction<EntryKey[]>) => {
      const sent = new Set(payload);
      diary.pendingKeys = freeze(
        original(diary.pendingKeys)!.filter(key => !sent.has(key)),
      );
    },
  },
  extraReducers: builder => builder.addCase(accountLeft, () => initialState),
});

export const { diaryOpened, entriesRead, entriesUnmarked, entriesWritten } =
  diarySlice.actions;
