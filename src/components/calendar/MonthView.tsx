import {
  getMonthRange,
  type MonthKey,
  monthOf,
  type SacredDate,
} from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useEntriesBetween } from '../../hooks/useEntries';
import { useHijri } from '../../hooks/useHijri';
import { useOpenNight } from '../../hooks/useOpenNight';
import { useSacredDates } from '../../hooks/useSacredDates';
import { useAppSelector } from '../../hooks/useStore';
import { formatRange } from '../../utils/periods';
import { Button, Notice, Text } from '../common';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { SacredDateRow } from './SacredDateRow';
import { SightingNote } from './SightingNote';

interface MonthViewProps {
  onOpen: (dates: SacredDate[]) => void;
}

export const MonthView = ({ onOpen }: MonthViewProps) => {
  const { t } = useTranslation();
  const hijri = useHijri();
  const { openNight, entryChooser } = useOpenNight();
  const thisMonth = useAppSelector(state => monthOf(state.device.today));
  // Null follows `thisMonth`, which can change at midnight.
  const [otherMonth, setOtherMonth] = useState<MonthKey | null>(null);
  const month = otherMonth ?? thisMonth;
  const range = getMonthRange(month);
  const dates = useSacredDates(month);
  const { entries } = useEntriesBetween(range.from, range.to);

  return (
    <>
      <MonthGrid
        month={month}
        onChangeMonth={next => setOtherMonth(next === thisMonth ? null : next)}
        subtitle={formatRange(range, hijri.monthAndYear)}
        renderDay={day => (
          <DayCell
            date={day}
            sacredDates={dates.filter(date => date.gregorianDate === day)}
            isWritten={entries.some(entry => entry.localDate === day)}
            onOpenDates={onOpen}
            onOpenNight={openNight}
          />
        )}
      />
      <View>
        {month <= thisMonth && (
          <Text size="caption" tone="secondary" centered>
            {t('calendar.nightHint')}
          </Text>
        )}
        <SightingNote date={range.to} />
      </View>
      {dates.length === 0 ? (
        <Notice text={t('calendar.emptyMonth')} />
      ) : (
        <View role="list" style={styles.list}>
          {dates.map(date => (
            <SacredDateRow
              key={date.key}
              date={date}
              onPress={() => onOpen([date])}
            />
          ))}
        </View>
      )}
      {month !== thisMonth && (
        <Button
          variant="text"
          label={t('calendar.thisMonth')}
          onPress={() => setOtherMonth(null)}
        />
      )}
      {entryChooser}
    </>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
