import {
  getHijriDate,
  getNightInfo,
  type LocalDate,
  RAMADAN,
} from '@muhasabah/core';
import { useMemo } from 'react';
import { RECENT_ENTRIES } from '../store/diary/entryRows';
import { getRecentDeeds } from '../store/diary/recent';
import { selectFastsOwed } from '../store/observance';
import { createStandardDeed, type StandardDeed } from '../utils/standardDeeds';
import { useEntries } from './useEntries';
import { useAppSelector } from './useStore';

/** The deeds, other than the five prayers, that the editor offers for `night`. */
export const useOfferedDeeds = (night: LocalDate) => {
  const profile = useAppSelector(state => state.profile);
  const owesFasts = useAppSelector(selectFastsOwed) > 0;
  const { entries } = useEntries(keys => keys.slice(0, RECENT_ENTRIES));
  const isRamadanDay = getHijriDate(profile, night).month === RAMADAN;
  const isRamadanNight = getNightInfo(profile, night).ramadanNight !== null;

  const names: (StandardDeed | false)[] = [
    'quran',
    'fast',
    isRamadanNight && 'tarawih',
    owesFasts && !isRamadanDay && 'makeUpFast',
    'dhikr',
    'sadaqah',
    'kindness',
    'witr',
    'tahajjud',
    'duha',
  ];
  return {
    standardDeeds: names.flatMap(name =>
      name ? createStandardDeed(name, profile.language) : [],
    ),
    recentDeeds: useMemo(() => getRecentDeeds(entries), [entries]),
  };
};
