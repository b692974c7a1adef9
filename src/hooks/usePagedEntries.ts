import { useState } from 'react';
import { type Diary, RECENT_ENTRIES } from '../store/diary/entryRows';
import { type EntryKey, hasKey } from '../store/diary/keys';
import { loadEntries } from '../store/diary/thunks';
import { useEntries } from './useEntries';
import { useAppDispatch, useAppSelector } from './useStore';

const PAGE_SIZE = RECENT_ENTRIES;

const mayHaveEntry = (diary: Diary, key: EntryKey) =>
  hasKey(diary.keys, key) &&
  !diary.loaded[key]?.deleted &&
  !hasKey(diary.damagedKeys, key);

/** How many of `keys`, in whole pages, can give `entryCount` entries. It grows as rows prove deleted. */
const countKeysToRead = (
  diary: Diary,
  keys: EntryKey[],
  entryCount: number,
) => {
  let keyCount = 0;
  let candidateCount = 0;
  while (candidateCount < entryCount && keyCount < keys.length) {
    const page = keys.slice(keyCount, keyCount + PAGE_SIZE);
    candidateCount += page.filter(key => mayHaveEntry(diary, key)).length;
    keyCount += page.length;
  }
  return keyCount;
};

/** Reads a long list of entries as far as the user scrolls. */
export const usePagedEntries = (keys: EntryKey[]) => {
  const dispatch = useAppDispatch();
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const keyCount = useAppSelector(state =>
    countKeysToRead(state.diary, keys, requestedCount),
  );
  const { entries, unreadable, isLoading } = useEntries(allKeys =>
    keys.slice(0, keyCount).filter(key => hasKey(allKeys, key)),
  );
  return {
    entries,
    isLoading,
    loadMore: () => setRequestedCount(entries.length + 2 * PAGE_SIZE),
    unreadableCount: unreadable.length,
    retryUnreadable: () => dispatch(loadEntries(unreadable)),
  };
};
