import { addCountdown, type LocalDate, type Occurrence } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { formatRange } from '../../utils/periods';

type DateFormat = (date: LocalDate) => string;

const keepDayWithMonth = (date: string): string =>
  date.replace(/([\d٠-٩]) /, '$1\u00A0');

/** Follows the clock, so the texts of an open sheet change at midnight. */
export const useSacredDateTexts = (occurrence: Occurrence) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const today = useAppSelector(state => state.device.today);
  const tonight = useAppSelector(state => state.device.tonight);
  const { key, nameKey, isNight, gregorianDate, lastDate, status, daysLeft } =
    addCountdown(occurrence, { today, tonight });
  const isCurrent = status === 'current';

  const getCountdown = (): string => {
    switch (status) {
      case 'past':
        return t('calendar.daysAgo', { count: -daysLeft });
      case 'upcoming':
        return daysLeft === 1
          ? t('calendar.tomorrow')
          : t('calendar.inDays', { count: daysLeft });
      default:
        return t(`calendar.${status}`);
    }
  };

  const formatDate = (date: LocalDate, formatThisYear: DateFormat): string => {
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return keepDayWithMonth(
      (isThisYear ? formatThisYear : format.shortDate)(date),
    );
  };

  const formatGregorian = (formatThisYear: DateFormat): string => {
    if (isCurrent) {
      return formatRange({ from: gregorianDate, to: lastDate }, date =>
        formatDate(date, format.dayAndMonth),
      );
    }
    // The day that follows a sacred night goes by its own date.
    if (status === 'today') {
      return formatDate(today, formatThisYear);
    }
    const date = formatDate(gregorianDate, formatThisYear);
    return isNight ? t('calendar.eveningOf', { date }) : date;
  };

  return {
    name: t(
      isCurrent && key === 'ramadan' ? 'calendar.months.ramadan' : nameKey,
    ),
    countdown: getCountdown(),
    /** A night's evening, a day's date or a current period's range. A date in another year gets its year. */
    formatGregorian,
  };
};
