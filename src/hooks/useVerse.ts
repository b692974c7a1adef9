import type { VerseRef } from '@muhasabah/core';
import { useCallback } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { loadVerse } from '../utils/quran';
import { useLoaded } from './useLoaded';

export const useVerse = ({ surah, ayah }: VerseRef) => {
  const { language } = useAppearance();
  return useLoaded(
    useCallback(
      () => loadVerse({ surah, ayah }, language),
      [surah, ayah, language],
    ),
  );
};
