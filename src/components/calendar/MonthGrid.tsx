import {
  getFirstWeekday,
  monthAfter,
  monthBefore,
  type MonthKey,
} from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { DayGrid, type RenderDay } from './DayGrid';
import { PagerCard } from './PagerCard';
import { WeekdayRow } from './WeekdayRow';

interface MonthGridProps {
  month: MonthKey;
  onChangeMonth: (month: MonthKey) => void;
  lastMonth?: MonthKey;
  /** Shown under the month's name. */
  subtitle?: string;
  /** Fills a seventh of the width, which is never less than a touch target. */
  renderDay: RenderDay;
}

/** A card with a Gregorian month, its weeks starting as they do in the user's country. */
export const MonthGrid = ({
  month,
  onChangeMonth,
  lastMonth,
  subtitle,
  renderDay,
}: MonthGridProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const countryCode = useAppSelector(state => state.profile.countryCode);

  const changeMonth = (other: MonthKey) => {
    onChangeMonth(other);
    AccessibilityInfo.announceForAccessibility(
      format.monthAndYear(`${other}-01`),
    );
  };

  return (
    <PagerCard
      title={format.monthAndYear(`${month}-01`)}
      subtitle={subtitle}
      previous={{
        label: t('calendar.previousMonth'),
        onPress: () => changeMonth(monthBefore(month)),
      }}
      next={{
        label: t('calendar.nextMonth'),
        disabled: lastMonth !== undefined && month >= lastMonth,
        onPress: () => changeMonth(monthAfter(month)),
      }}
    >
      <WeekdayRow />
      <DayGrid
        month={month}
        firstWeekday={getFirstWeekday(countryCode)}
        renderDay={renderDay}
      />
    </PagerCard>
  );
};
