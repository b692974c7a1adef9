import {
  type DeedCategory,
  matchesSearch,
  searchableText,
} from '@muhasabah/core';
import { useCallback } from 'react';
import { RECENT_ENTRIES } from '../store/diary/entryRows';
import { type EntryKey, getEntryKey } from '../store/diary/keys';
import { scanEntries } from '../store/diary/scan';
import { isLive, type StoredEntry } from '../store/diary/storedEntry';
import { type Load, useLoaded } from './useLoaded';
import { useAppDispatch, useAppSelector } from './useStore';

export interface Search {
  query: string;
  category: DeedCategory | null;
}

type Found = { keys: EntryKey[]; query: string } | undefined;

const TYPING_PAUSE_MS = 200;

/** Gives the keys of the matching entries, or no value while there is nothing to search for. */
export const useDiarySearch = ({ query, category }: Search) => {
  const dispatch = useAppDispatch();
  const allKeys = useAppSelector(state => state.diary.keys);

  const search = useCallback<Load<Found>>(
    async (onProgress, showEarly) => {
      if (!query.trim() && !category) {
        return undefined;
      }
      await new Promise<void>(resolve => setTimeout(resolve, TYPING_PAUSE_MS));
      onProgress(0);

      const matches = (entry: StoredEntry) =>
        isLive(entry) &&
        (!category || entry.deeds.some(deed => deed.category === category)) &&
        matchesSearch(query, searchableText(entry));
      const keys: EntryKey[] = [];
      const collect = (entries: StoredEntry[]) => {
        const before = keys.length;
        keys.push(...entries.filter(matches).map(getEntryKey));
        // The first screenful shows while the older years are still being read.
        if (before < RECENT_ENTRIES && keys.length > before) {
          showEarly({ keys: [...keys], query });
        }
      };
      await dispatch(scanEntries(allKeys, collect, onProgress));
      return { keys, query };
    },
    [allKeys, category, dispatch, query],
  );

  return useLoaded(search);
};
