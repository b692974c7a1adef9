import type { SacredDate } from '@muhasabah/core';
import { useState } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { useSacredDates } from '../../hooks/useSacredDates';
import { Card, Row } from '../common';
import { CountdownPill } from './CountdownPill';
import { SACRED_DATE_ICONS } from './sacredDateIcons';
import { SacredDateSheet } from './SacredDateSheet';
import { useSacredDateTexts } from './useSacredDateTexts';

const DateCard = ({ date }: { date: SacredDate }) => {
  const { format } = useAppearance();
  const { name, countdown, begins } = useSacredDateTexts(date);
  const [isOpen, setOpen] = useState(false);
  return (
    <Card variant="rows">
      <Row
        {...SACRED_DATE_ICONS[date.key]}
        title={name}
        detail={begins(
          date.isNight ? format.dayAndMonth : format.weekdayAndDate,
        )}
        end={<CountdownPill text={countdown} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SacredDateSheet dates={[date]} onClose={() => setOpen(false)} />
      )}
    </Card>
  );
};

export const NextSacredDateCard = () => {
  const [next] = useSacredDates();
  return next && <DateCard date={next} />;
};
