import {
  getCalendarName,
  getCorrectionDays,
  getHijriDate,
  type LocalDate,
  toMonthNumber,
} from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { Text } from '../common';
import { formatCorrection } from './formatCorrection';

export const SightingNote = ({ date }: { date: LocalDate }) => {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const { countryCode, hijriCorrections } = profile;
  const month = getHijriDate(profile, date);
  const calendar = t(`calendar.inUse.${getCalendarName(countryCode, month)}`);
  const days = getCorrectionDays(
    countryCode,
    toMonthNumber(month),
    hijriCorrections,
  );
  const correction = formatCorrection(t, days);
  return (
    <Text size="caption" tone="secondary" centered>
      {t('calendar.sighting', {
        calendar:
          days === 0
            ? calendar
            : t('calendar.corrected', { calendar, correction }),
      })}
    </Text>
  );
};
