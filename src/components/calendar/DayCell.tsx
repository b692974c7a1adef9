import type { LocalDate, SacredDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, tint } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useAppSelector } from '../../hooks/useStore';
import { Tappable, Text } from '../common';
import { SACRED_DATE_ICONS } from './sacredDateIcons';

interface DayCellProps {
  date: LocalDate;
  /** Those that begin on this day or in its evening. */
  sacredDates: SacredDate[];
  isWritten: boolean;
  onOpenDates: (dates: SacredDate[]) => void;
  onOpenNight: (night: LocalDate) => void;
}

// Two digits must fit a seventh of the screen.
const MAX_TEXT_SCALE = 1.5;

export const DayCell = ({
  date,
  sacredDates,
  isWritten,
  onOpenDates,
  onOpenNight,
}: DayCellProps) => {
  const { t } = useTranslation();
  const { colors, format } = useAppearance();
  const styles = useStyles();
  const hijri = useHijri();
  const isToday = useAppSelector(state => state.device.today === date);
  const tonight = useAppSelector(state => state.device.tonight);

  const marks = sacredDates
    .filter(({ isHistorical }) => !isHistorical)
    .map(({ key }) => colors[SACRED_DATE_ICONS[key].tone]);
  const [firstMark] = marks;
  const label = [
    ...(isToday ? [t('calendar.today')] : []),
    format.weekdayAndDate(date),
    hijri.dayAndMonth(date),
    ...sacredDates.map(({ nameKey }) => t(nameKey)),
    ...(date <= tonight
      ? [t(isWritten ? 'calendar.written' : 'calendar.unwritten')]
      : []),
  ].join(', ');

  const face = (
    <View
      style={[
        styles.face,
        firstMark !== undefined && { backgroundColor: tint(firstMark) },
        isWritten && styles.written,
        isToday && styles.today,
      ]}
    >
      <Text
        weight={isToday || firstMark ? 'bold' : 'regular'}
        tone={isToday ? 'onBrand' : 'text'}
        centered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {format.day(date)}
      </Text>
      <Text
        size="caption"
        tone={isToday ? 'onBrand' : 'gold'}
        centered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.hijriDay}
      >
        {hijri.day(date)}
      </Text>
      <View style={styles.marks}>
        {marks.map((color, index) => (
          <View
            key={index}
            style={[
              styles.mark,
              { backgroundColor: isToday ? colors.onBrand : color },
            ]}
          />
        ))}
      </View>
    </View>
  );

  // The sacred dates of past days stay reachable in the list under the grid.
  const opensDates = date >= tonight && sacredDates.length > 0;
  const handlePress = () =>
    opensDates ? onOpenDates(sacredDates) : onOpenNight(date);

  return opensDates || date <= tonight ? (
    <Tappable aria-label={label} onPress={handlePress}>
      {face}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {face}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  face: {
    margin: 2,
    paddingTop: 1,
    paddingBottom: 4,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  written: { borderColor: `${colors.brand}80` },
  today: { backgroundColor: colors.brand },
  hijriDay: { marginTop: -3 },
  marks: { flexDirection: 'row', justifyContent: 'center', gap: 2, height: 3 },
  // A bar, because a dot is the Arabic zero.
  mark: { width: 10, borderRadius: RADIUS.round },
}));
