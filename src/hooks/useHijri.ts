import { useMemo } from 'react';
import { getHijriFormats } from '../i18n/hijri';
import { useAppSelector } from './useStore';

/** Writes Hijri dates in the user's language, by their country's calendar and their correction. */
export const useHijri = () => {
  const profile = useAppSelector(state => state.profile);
  return useMemo(() => getHijriFormats(profile), [profile]);
};
