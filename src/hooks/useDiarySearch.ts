import {
  type DeedCategory,
  matchesSearch,
  searchableText,
} from '@muhasabah/core';
import { useCallback } from 'react';
import { keyOf } from '../store/diary/keys';
import { scanEntries } from '../store/diary/scan';
import { isLive, type StoredEntry } from '../store/diary/storedEntry';
import type { Progress } from '../utils/steps';
import { useLoaded } from './useLoaded';
import { useAppDispatch, useAppSelector } from './useStore';

export interface Search {
  query: string;
  category: DeedCategory | null;
}

const TYPING_PAUSE_MS = 200;

/** Gives the keys of the matching entries, or no value while there is nothing to search for. */
export const useDiarySearch = ({ query, category }: Search) => {
  const dispatch = useAppDispatch();
  const keys = useAppSelector(state => state.diary.keys);

  const search = useCallback(
    async (onProgress: Progress) => {
      if (!query.trim() && !category) {
        return undefined;
      }
      await new Promise<void>(resolve => setTimeout(resolve, TYPING_PAUSE_MS));
      onProgress(0);
      const matches = (entry: StoredEntry) =>
        isLive(entry) &&
        (!category || entry.deeds.some(deed => deed.category === category)) &&
        matchesSearch(query, searchableText(entry));
      const { batches } = await dispatch(
        scanEntries(
          keys,
          entries => entries.filter(matches).map(keyOf),
          onProgress,
        ),
      );
      return { keys: batches.flat(), query };
    },
    [category, dispatch, keys, query],
  );

  return useLoaded(search);
};
