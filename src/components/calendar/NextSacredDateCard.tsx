import {
  findEid,
  getNightInfo,
  type LocalDate,
  type SacredDate,
} from '@muhasabah/core';
import { useState } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { useProfile } from '../../hooks/useProfile';
import { useSacredDates } from '../../hooks/useSacredDates';
import { Card, Row } from '../common';
import { CountdownPill } from './CountdownPill';
import { SACRED_DATE_ICONS } from './sacredDateIcons';
import type { SacredDateRowProps } from './SacredDateRow';
import { SacredDateSheet } from './SacredDateSheet';
import { useSacredDateTexts } from './useSacredDateTexts';

const CountdownRow = ({ date, onPress }: SacredDateRowProps) => {
  const { format } = useAppearance();
  const { name, countdown, formatGregorian } = useSacredDateTexts(date);
  return (
    <Row
      {...SACRED_DATE_ICONS[date.key]}
      title={name}
      detail={formatGregorian(
        date.isNight ? format.dayAndMonth : format.weekdayAndDate,
      )}
      end={<CountdownPill text={countdown} />}
      onPress={onPress}
    />
  );
};

interface NextSacredDateCardProps {
  /** The night that the screen already names, which the card skips. */
  night: LocalDate;
}

export const NextSacredDateCard = ({ night }: NextSacredDateCardProps) => {
  const { profile } = useProfile();
  const namedKey = getNightInfo(profile, night).key ?? findEid(profile, night);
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
