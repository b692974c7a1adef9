import { lastDayOfMonth, monthOf, type SacredDate } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useHijri } from '../../hooks/useHijri';
import { useSacredDates } from '../../hooks/useSacredDates';
import { useAppSelector } from '../../hooks/useStore';
import { Button, Notice } from '../common';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { SacredDateRow } from './SacredDateRow';
import { SightingNote } from './SightingNote';

export const MonthView = ({
  onOpen,
}: {
  onOpen: (dates: SacredDate[]) => void;
}) => {
  const { t } = useTranslation();
  const hijri = useHijri();
  const thisMonth = useAppSelector(state => monthOf(state.device.today));
  const [month, setMonth] = useState(thisMonth);
  const dates = useSacredDates(month);
  const firstDay = `${month}-01`;
  const hijriMonths = new Set(
    [firstDay, lastDayOfMonth(month)].map(hijri.monthAndYear),
  );

  return (
    <>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        subtitle={[...hijriMonths].join(' – ')}
        renderDay={day => (
          <DayCell
            date={day}
            sacredDates={dates.filter(date => date.gregorianDate === day)}
            onOpen={onOpen}
          />
        )}
      />
      <SightingNote date={firstDay} />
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
          onPress={() => setMonth(thisMonth)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
