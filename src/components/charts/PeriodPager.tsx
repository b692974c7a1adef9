import { addDays, type LocalDate } from '@muhasabah/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { formatRange, getPeriod, type Period } from '../../utils/periods';
import { PagerCard } from '../calendar/PagerCard';

interface PeriodPagerProps extends PropsWithChildren {
  period: Period;
  /** Receives a date in the period to show. */
  onChangeDate: (date: LocalDate) => void;
}

export const PeriodPager = ({
  period,
  onChangeDate,
  children,
}: PeriodPagerProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const { profile } = useProfile();
  const tonight = useAppSelector(state => state.device.tonight);

  const { title, subtitle } = {
    week: { title: format.shortDate, subtitle: hijri.monthAndYear },
    month: { title: format.monthAndYear, subtitle: hijri.monthAndYear },
    hijriMonth: { title: hijri.monthAndYear, subtitle: format.shortDate },
    year: {
      title: (date: LocalDate) => format.digits(date.slice(0, 4)),
      subtitle: hijri.year,
    },
  }[period.kind];

  const changeDate = (date: LocalDate) => {
    onChangeDate(date);
    AccessibilityInfo.announceForAccessibility(
      formatRange(getPeriod(period.kind, date, profile), title),
    );
  };

  return (
    <PagerCard
      title={formatRange(period, title)}
      subtitle={formatRange(period, subtitle)}
      previous={{
        label: t('lookBack.earlier'),
        onPress: () => changeDate(addDays(period.from, -1)),
      }}
      next={{
        label: t('lookBack.later'),
        disabled: period.to >= tonight,
        onPress: () => changeDate(addDays(period.to, 1)),
      }}
    >
      {children}
    </PagerCard>
  );
};
