import type { DateRange, LocalDate } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { getDiaryYears, type YearKind } from '../../store/book/years';
import type { EntryKey } from '../../store/diary/keys';
import { Card, Chip, ChipGroup, Row } from '../common';
import { DateSheet } from './DateSheet';

export interface BookPeriod extends DateRange {
  kind: YearKind | 'dates';
}

const KINDS = ['gregorianYear', 'hijriYear', 'dates'] as const;
const BOUNDS = ['from', 'to'] as const;

interface PeriodPickerProps {
  keys: EntryKey[];
  period: BookPeriod;
  onChange: (period: BookPeriod) => void;
}

const DateRows = ({ keys, period, onChange }: PeriodPickerProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const [openBound, setOpenBound] = useState<'from' | 'to' | null>(null);

  // A date past the other bound takes that bound with it, so the range is never reversed.
  const handlePick = (bound: 'from' | 'to', date: LocalDate) => {
    const picked = { ...period, [bound]: date };
    onChange(
      picked.from <= picked.to ? picked : { ...period, from: date, to: date },
    );
  };

  return (
    <Card variant="rows">
      {BOUNDS.map(bound => (
        <Row
          key={bound}
          icon="calendar-outline"
          title={t(`book.${bound}`)}
          detail={format.date(period[bound])}
          onPress={() => setOpenBound(bound)}
        />
      ))}
      {openBound && (
        <DateSheet
          title={t(`book.${openBound}`)}
          keys={keys}
          date={period[openBound]}
          onPick={date => handlePick(openBound, date)}
          onClose={() => setOpenBound(null)}
        />
      )}
    </Card>
  );
};

export const PeriodPicker = (props: PeriodPickerProps) => {
  const { keys, period, onChange } = props;
  const { t } = useTranslation();
  const { format } = useAppearance();
  const profile = useAppSelector(state => state.profile);

  const handleKindChange = (kind: BookPeriod['kind']) => {
    const years = kind === 'dates' ? [] : getDiaryYears(keys, kind, profile);
    const { from, to } = years.find(year => year.from <= period.to) ?? period;
    onChange({ kind, from, to });
  };

  return (
    <>
      <ChipGroup role="radiogroup" aria-label={t('book.period')}>
        {KINDS.map(kind => (
          <Chip
            key={kind}
            role="radio"
            label={t(`book.${kind}`)}
            checked={kind === period.kind}
            onPress={() => handleKindChange(kind)}
            style={styles.kind}
          />
        ))}
      </ChipGroup>
      {period.kind === 'dates' ? (
        <DateRows {...props} />
      ) : (
        <Card>
          <ChipGroup role="radiogroup" aria-label={t('diary.year')}>
            {getDiaryYears(keys, period.kind, profile).map(
              ({ year, from, to }) => (
                <Chip
                  key={year}
                  role="radio"
                  label={format.digits(year)}
                  checked={from === period.from}
                  onPress={() => onChange({ ...period, from, to })}
                />
              ),
            )}
          </ChipGroup>
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  kind: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
