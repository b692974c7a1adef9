import type { LocalDate, SacredDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';

const keepDayWithMonth = (date: string): string =>
  date.replace(/([\d٠-٩]) /, '$1\u00A0');

export const useSacredDateTexts = ({
  nameKey,
  isNight,
  gregorianDate,
  daysLeft,
}: SacredDate) => {
  const { t } = useTranslation();
  const tonight = useAppSelector(state => state.device.tonight);

  const countdown = (): string => {
    if (daysLeft < 0) {
      return t('calendar.daysAgo', { count: -daysLeft });
    }
    if (daysLeft > 1) {
      return t('calendar.inDays', { count: daysLeft });
    }
    if (daysLeft === 1) {
      return t('calendar.tomorrow');
    }
    if (!isNight) {
      return t('calendar.today');
    }
    // In the small hours, "tonight" still means the night that is ending.
    return t(
      gregorianDate === tonight ? 'calendar.tonight' : 'calendar.afterSunset',
    );
  };

  return {
    name: t(nameKey),
    countdown: countdown(),
    /** Its Gregorian date, which for a night is an evening. */
    begins: (format: (date: LocalDate) => string): string => {
      const date = keepDayWithMonth(format(gregorianDate));
      return isNight ? t('calendar.eveningOf', { date }) : date;
    },
  };
};
