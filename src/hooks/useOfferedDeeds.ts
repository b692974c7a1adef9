import type { LocalDate } from '@muhasabah/core';
import { useMemo } from 'react';
import { RECENT_ENTRIES } from '../store/diary/entryRows';
import { getRecentDeeds } from '../store/diary/recent';
import { selectFastsOwed } from '../store/observance';
import { createStandardDeed, getOfferedNames } from '../utils/standardDeeds';
import { useEntries } from './useEntries';
import { useAppSelector } from './useStore';

/** The deeds, other than the five prayers, that the editor offers for `night`. */
export const useOfferedDeeds = (night: LocalDate) => {
  const profile = useAppSelector(state => state.profile);
  const owesFasts = useAppSelector(selectFastsOwed) > 0;
  const { entries } = useEntries(keys => keys.slice(0, RECENT_ENTRIES));
  return {
    standardDeeds: getOfferedNames(profile, night, owesFasts).map(name =>
      createStandardDeed(name, profile.language),
    ),
    recentDeeds: useMemo(() => getRecentDeeds(entries), [entries]),
  };
};
