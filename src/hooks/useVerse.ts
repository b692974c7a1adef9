import type { VerseRef } from '@muhasabah/core';
import { useEffect, useState } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { loadVerse, type Verse } from '../utils/quran';

export const useVerse = ({ surah, ayah }: VerseRef) => {
  const { language } = useAppearance();
  const [verse, setVerse] = useState<Verse | 'loading' | 'failed'>('loading');

  useEffect(() => {
    let isCurrent = true;
    loadVerse({ surah, ayah }, language)
      .catch(() => 'failed' as const)
      .then(loaded => isCurrent && setVerse(loaded));
    return () => {
      isCurrent = false;
    };
  }, [surah, ayah, language]);

  return verse;
};
