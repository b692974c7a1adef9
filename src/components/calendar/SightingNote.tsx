import { calendarInUse, type LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { Text } from '../common';
import { correctionName } from './correctionName';

export const SightingNote = ({ date }: { date: LocalDate }) => {
  const { t } = useTranslation();
  const { countryCode, hijriCorrection } = useProfile().profile;
  const calendar = t(`calendar.inUse.${calendarInUse(countryCode, date)}`);
  const correction = correctionName(t, hijriCorrection);
  return (
    <Text size="caption" tone="secondary" centered>
      {t('calendar.sighting', {
        calendar:
          hijriCorrection === 0
            ? calendar
            : t('calendar.corrected', { calendar, correction }),
      })}
    </Text>
  );
};
