import type { LocalDate, SacredDate } from '@muhasabah/core';
import { useState } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { useNightName } from '../../hooks/useNightName';
import { useSacredDates } from '../../hooks/useSacredDates';
import { useAppSelector } from '../../hooks/useStore';
import { Card, Row } from '../common';
import { CountdownPill } from './CountdownPill';
import { SACRED_DATE_ICONS } from './sacredDateIcons';
import type { SacredDateRowProps } from './SacredDateRow';
import { SacredDateSheet } from './SacredDateSheet';
import { useSacredDateTexts } from './useSacredDateTexts';

const CountdownRow = ({ date, onPress }: SacredDateRowProps) => {
  const { format } = useAppearance();
  const { name, countdown, formatStart } = useSacredDateTexts(date);
  return (
    <Row
      {...SACRED_DATE_ICONS[date.key]}
      title={name}
      detail={formatStart(
        date.isNight ? format.dayAndMonth : format.weekdayAndDate,
      )}
      end={<CountdownPill text={countdown} />}
      onPress={onPress}
    />
  );
};

interface NextSacredDateCardProps {
  /** The night that the screen already names, which the card skips. Defaults to tonight. */
  night?: LocalDate;
}

export const NextSacredDateCard = ({ night }: NextSacredDateCardProps) => {
  const tonight = useAppSelector(state => state.device.tonight);
  const namedKey = useNightName(night ?? tonight).key;
  const [openDates, setOpenDates] = useState<SacredDate[]>([]);
  const next = useSacredDates().find(
    ({ key, status, isHistorical }) =>
      key !== namedKey && status !== 'current' && !isHistorical,
  );
  return (
    next && (
      <Card variant="rows">
        <CountdownRow date={next} onPress={() => setOpenDates([next])} />
        <SacredDateSheet dates={openDates} onClose={() => setOpenDates([])} />
      </Card>
    )
  );
};
