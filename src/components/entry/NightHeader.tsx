import type { LocalDate } from '@muhasabah/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useNightName } from '../../hooks/useNightName';
import { Header } from '../common';

interface NightHeaderProps extends PropsWithChildren {
  night: LocalDate;
  /** The night's date by default. */
  title?: string;
  isDeviceCopy?: boolean;
  /** Replaces the Hijri date with the name of a sacred night. */
  showsNightName?: boolean;
  onChangeNight?: () => void;
}

export const NightHeader = ({
  night,
  title,
  isDeviceCopy,
  showsNightName,
  onChangeNight,
  children,
}: NightHeaderProps) => {
  const { t } = useTranslation();
  const date = useAppearance().format.date(night);
  const hijriDate = useHijri().full(night);
  const { name } = useNightName(night);
  return (
    <Header
      title={title ?? (isDeviceCopy ? t('diary.deviceCopy', { date }) : date)}
      subtitle={showsNightName && name ? name : hijriDate}
      titleHint={t('entry.changeNight')}
      onTitlePress={onChangeNight}
    >
      {children}
    </Header>
  );
};
