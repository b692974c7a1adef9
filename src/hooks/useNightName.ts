import type { LocalDate } from '@muhasabah/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getNightName, type NightName } from '../i18n/nightNames';
import { useAppSelector } from './useStore';

export const useNightName = (night: LocalDate): NightName => {
  const { t } = useTranslation();
  const profile = useAppSelector(state => state.profile);
  return useMemo(() => getNightName(t, profile, night), [night, profile, t]);
};
