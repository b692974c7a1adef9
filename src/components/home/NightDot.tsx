import type { LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useNight } from '../../hooks/useNight';
import { Tappable } from '../common';
import { LabelledDot } from '../entry/LabelledDot';

interface NightDotProps {
  night: LocalDate;
  /** Whether the sky card shows this night. */
  isCurrent: boolean;
  onPress: () => void;
}

export const NightDot = ({ night, isCurrent, onPress }: NightDotProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const { entries, isLoading } = useNight(night);
  const hasEntry = entries.length > 0 || isLoading;
  return (
    <Tappable
      aria-label={t(hasEntry ? 'home.nightKept' : 'home.nightEmpty', {
        date: format.weekdayAndDate(night),
      })}
      onPress={onPress}
    >
      <LabelledDot
        label={format.weekdayLetter(night)}
        checked={hasEntry}
        icon={isCurrent ? 'moon-waning-crescent' : 'plus'}
        outlined={isCurrent}
      />
    </Tappable>
  );
};
