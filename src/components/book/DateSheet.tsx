import { type LocalDate, type MonthKey, monthOf } from '@muhasabah/core';
import { useRef, useState } from 'react';
import { RADIUS } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import type { EntryKey } from '../../store/diary/keys';
import { MonthGrid } from '../calendar/MonthGrid';
import { Sheet, type SheetHandle, Tappable, Text } from '../common';
import { MonthPicker } from '../diary/MonthPicker';

interface DateSheetProps {
  title: string;
  keys: EntryKey[];
  date: LocalDate;
  onPick: (date: LocalDate) => void;
  onClose: () => void;
}

/** Picks a month first, and then one of its days. */
export const DateSheet = ({
  title,
  keys,
  date,
  onPick,
  onClose,
}: DateSheetProps) => {
  const { format } = useAppearance();
  const styles = useStyles();
  const sheet = useRef<SheetHandle>(null);
  const [month, setMonth] = useState<MonthKey | null>(null);

  const renderDay = (day: LocalDate) => (
    <Tappable
      aria-label={format.fullDate(day)}
      onPress={() => {
        onPick(day);
        sheet.current?.close();
      }}
      style={[styles.day, day === date && styles.picked]}
    >
      <Text
        tone={day === date ? 'onBrand' : 'text'}
        centered
        maxFontSizeMultiplier={1.5}
      >
        {format.day(day)}
      </Text>
    </Tappable>
  );

  return (
    <Sheet ref={sheet} title={title} onClose={onClose}>
      {month ? (
        <MonthGrid
          month={month}
          onChangeMonth={setMonth}
          renderDay={renderDay}
        />
      ) : (
        <MonthPicker keys={keys} month={monthOf(date)} onPick={setMonth} />
      )}
    </Sheet>
  );
};

const useStyles = themedStyles(colors => ({
  day: { justifyContent: 'center', borderRadius: RADIUS.md },
  picked: { backgroundColor: colors.brand },
}));
