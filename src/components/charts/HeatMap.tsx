import { type LocalDate, monthOf, ringFill } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useEntriesBetween } from '../../hooks/useEntries';
import { useAppSelector } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import { byNight } from '../../store/diary/report';
import { MonthGrid } from '../calendar/MonthGrid';
import { Tappable, Text } from '../common';

// Opacities of the brand colour. Those between the last two leave no readable text colour.
const SHADES = ['26', '47', '66', 'FF'] as const;

const shadeOf = (fill: number) =>
  SHADES[Math.min(Math.floor(fill * SHADES.length), SHADES.length - 1)];

export const HeatMap = () => {
  const { t } = useTranslation();
  const { colors, format } = useAppearance();
  const navigation = useNavigation();
  const { dailyGoal, quietMode } = useAppSelector(state => state.profile);
  const thisMonth = useAppSelector(state => monthOf(state.device.tonight));
  const [month, setMonth] = useState(thisMonth);
  const nights = byNight(
    useEntriesBetween(`${month}-01`, `${month}-31`).entries,
  );

  const renderDay = (night: LocalDate) => {
    const entry = nights.get(night);
    const shade =
      entry &&
      (quietMode ? SHADES[1] : shadeOf(ringFill(entry.totalPoints, dailyGoal)));
    const filledTone = shade === 'FF' ? 'onBrand' : 'text';
    const cell = (
      <View
        style={[
          styles.cell,
          shade && { backgroundColor: colors.brand + shade },
        ]}
      >
        <Text
          size="detail"
          weight={entry ? 'bold' : 'regular'}
          tone={entry ? filledTone : 'secondary'}
          centered
          maxFontSizeMultiplier={1.5}
        >
          {format.day(night)}
        </Text>
      </View>
    );
    if (!entry) {
      return cell;
    }
    const points = quietMode
      ? ''
      : `, ${t('common.points', { count: entry.totalPoints })}`;
    return (
      <Tappable
        aria-label={format.date(night) + points}
        onPress={() =>
          navigation.navigate('Entry', { entryKey: getEntryKey(entry) })
        }
      >
        {cell}
      </Tappable>
    );
  };

  return (
    <MonthGrid
      month={month}
      lastMonth={thisMonth}
      onChangeMonth={setMonth}
      renderDay={renderDay}
    />
  );
};

const styles = StyleSheet.create({
  cell: {
    aspectRatio: 1,
    justifyContent: 'center',
    margin: 2,
    borderRadius: RADIUS.md,
  },
});
