import { useDeferredValue, useState } from 'react';
import { RECENT_ENTRIES } from '../store/diary/entryRows';
import { type EntryKey, hasKey } from '../store/diary/keys';
import { loadEntries } from '../store/diary/thunks';
import { useEntries } from './useEntries';
import { useAppDispatch } from './useStore';

const PAGE = 20;

/** Reads a long list of entries as far as the user scrolls. */
export const usePagedEntries = (keys: EntryKey[]) => {
  const dispatch = useAppDispatch();
  const [limit, setLimit] = useState(RECENT_ENTRIES);
  const { entries, unreadable, isLoading } = useEntries(all =>
    keys.slice(0, limit).filter(key => hasKey(all, key)),
  );
  const loadMore = () => {
    if (!isLoading && limit <= keys.length) {
      setLimit(limit + PAGE);
    }
  };
  // Deleted entries can leave a page too short to scroll.
  if (entries.length < RECENT_ENTRIES) {
    loadMore();
  }

  // Lets React draw new rows in slices, between frames.
  const shown = useDeferredValue(entries);

  return {
    entries: shown,
    isLoading: isLoading || shown !== entries,
    loadMore,
    unreadableCount: unreadable.length,
    retryUnreadable: () => dispatch(loadEntries(unreadable)),
  };
};
