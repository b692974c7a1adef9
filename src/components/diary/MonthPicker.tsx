import type { MonthKey } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import type { EntryKey } from '../../store/diary/keys';
import { getMonths } from '../../store/diary/periodKeys';
import { Chip, ChipGroup, Tappable, Text } from '../common';

const getYear = (month: MonthKey) => month.slice(0, 4);

const getYearMonths = (year: string): MonthKey[] =>
  Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );

interface MonthPickerProps {
  /** Only their months can be picked. */
  keys: EntryKey[];
  month: MonthKey;
  onPick: (month: MonthKey) => void;
}

/** Every year is on show, so any month is two taps away. */
export const MonthPicker = ({ keys, month, onPick }: MonthPickerProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const [shownYear, setShownYear] = useState(getYear(month));
  const months = getMonths(keys);
  const years = [...new Set(months.map(getYear))];
  return (
    <>
      <ChipGroup role="radiogroup" aria-label={t('diary.year')}>
        {years.map(year => (
          <Chip
            key={year}
            role="radio"
            label={format.digits(year)}
            checked={year === shownYear}
            onPress={() => setShownYear(year)}
          />
        ))}
      </ChipGroup>
      <View style={styles.divider} />
      <ChipGroup>
        {getYearMonths(shownYear).map(option => (
          <Tappable
            key={option}
            aria-label={format.monthAndYear(`${option}-01`)}
            disabled={!months.includes(option)}
            onPress={() => onPick(option)}
            style={[styles.month, option === month && styles.current]}
          >
            <Text
              weight="medium"
              tone={option === month ? 'onBrand' : 'text'}
              centered
              maxFontSizeMultiplier={1.3}
            >
              {format.shortMonth(`${option}-01`)}
            </Text>
          </Tappable>
        ))}
      </ChipGroup>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.line },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.inset,
  },
  current: { backgroundColor: colors.brand },
}));
