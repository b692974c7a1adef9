import type { LocalDate } from '@muhasabah/core';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { type EntryKey, getKeysBetween } from '../store/diary/keys';
import { isLive } from '../store/diary/storedEntry';
import { loadEntries } from '../store/diary/thunks';
import { useAppDispatch, useAppSelector } from './useStore';

/** The entries for some of the diary's keys, read from disk when they are not in memory. */
export const useEntries = (pickKeys: (all: EntryKey[]) => EntryKey[]) => {
  const dispatch = useAppDispatch();
  const keys = useAppSelector(
    state => pickKeys(state.diary.keys),
    shallowEqual,
  );
  const rows = useAppSelector(
    state => keys.map(key => state.diary.loaded[key]),
    shallowEqual,
  );

  const damagedKeys = useAppSelector(
    state => state.diary.damagedKeys,
    shallowEqual,
  );

  const found = useMemo(() => {
    const withDeleted = rows.filter(row => !!row);
    const missing = keys.filter(
      (key, index) => !rows[index] && !damagedKeys.includes(key),
    );
    return {
      entries: withDeleted.filter(isLive),
      withDeleted,
      missing,
      unreadable: keys.filter(
        (key, index) => !rows[index] && damagedKeys.includes(key),
      ),
      isLoading: missing.length > 0,
    };
  }, [damagedKeys, keys, rows]);

  useEffect(() => {
    if (found.isLoading) {
      dispatch(loadEntries(found.missing));
    }
  }, [dispatch, found]);

  return found;
};

export const useEntriesBetween = (from: LocalDate, to: LocalDate = from) =>
  useEntries(keys => getKeysBetween(keys, from, to));
