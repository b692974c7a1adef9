import { getWeekRange, listDates } from '@muhasabah/core';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { Text } from '../common';

export const MIN_WEEK_WIDTH = 7 * TOUCH_TARGET;

/** The names of the weekdays, in the order of the user's country. */
export const WeekdayRow = () => {
  const { format, language } = useAppearance();
  const countryCode = useAppSelector(state => state.profile.countryCode);
  const today = useAppSelector(state => state.device.today);
  // Arabic doesn't shorten the names of days.
  const formatWeekday =
    language === 'ar' ? format.weekdayLetter : format.weekday;
  return (
    <View aria-hidden style={styles.row}>
      {listDates(getWeekRange(countryCode, today)).map(date => (
        <Text
          key={date}
          size="caption"
          tone="secondary"
          centered
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {formatWeekday(date)}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACE.sm },
  weekday: { flex: 1 },
});
