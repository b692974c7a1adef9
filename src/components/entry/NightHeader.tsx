import type { LocalDate } from '@muhasabah/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { Header } from '../common';

interface NightHeaderProps extends PropsWithChildren {
  night: LocalDate;
  /** The night's date by default. */
  title?: string;
  isDeviceCopy?: boolean;
  onChangeNight?: () => void;
}

export const NightHeader = ({
  night,
  title,
  isDeviceCopy,
  onChangeNight,
  children,
}: NightHeaderProps) => {
  const { t } = useTranslation();
  const date = useAppearance().format.date(night);
  return (
    <Header
      title={title ?? (isDeviceCopy ? t('diary.deviceCopy', { date }) : date)}
      subtitle={useHijri().full(night)}
      titleHint={t('entry.changeNight')}
      onTitlePress={onChangeNight}
    >
      {children}
    </Header>
  );
};
