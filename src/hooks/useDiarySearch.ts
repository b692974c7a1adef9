import { parseQuery } from '@muhasabah/core';
import { useCallback, useMemo } from 'react';
import {
  isEmptySearch,
  type Search,
  searchDiary,
} from '../store/search/thunks';
import type { Progress } from '../utils/steps';
import { useDebouncedValue } from './useDebouncedValue';
import { useLoaded } from './useLoaded';
import { useAppDispatch, useAppSelector } from './useStore';

const DEBOUNCE_MS = 200;

/** Searches again whenever the diary changes. `value` is null while there is nothing to search for. */
export const useDiarySearch = ({ query, starredOnly, category }: Search) => {
  const dispatch = useAppDispatch();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const search = useMemo(
    () => ({ query: debouncedQuery, starredOnly, category }),
    [category, debouncedQuery, starredOnly],
  );
  const terms = useMemo(() => parseQuery(debouncedQuery), [debouncedQuery]);
  const revision = useAppSelector(state =>
    isEmptySearch(search) ? 0 : state.diary.revision,
  );
  const load = useCallback(
    async (onProgress: Progress) =>
      isEmptySearch(search)
        ? null
        : {
            search,
            terms,
            keys: await dispatch(searchDiary(search, onProgress)),
          },
    [dispatch, search, terms],
  );
  return useLoaded(load, revision);
};
