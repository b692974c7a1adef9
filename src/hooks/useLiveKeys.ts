import { useCallback } from 'react';
import { EMPTY_SEARCH, searchDiary } from '../store/search/thunks';
import { useLoaded } from './useLoaded';
import { useAppDispatch, useAppSelector } from './useStore';

/** The keys of the entries that are not deleted. Undefined until every row has been read. */
export const useLiveKeys = (starredOnly = false) => {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(state => state.diary.revision);
  const load = useCallback(
    () => dispatch(searchDiary({ ...EMPTY_SEARCH, starredOnly })),
    [dispatch, starredOnly],
  );
  return useLoaded(load, revision).value;
};
