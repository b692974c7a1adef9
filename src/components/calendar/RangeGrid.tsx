import { type DateRange, getWeekRange, listDates } from '@muhasabah/core';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { toChunks } from '../../utils/steps';
import type { RenderDay } from './DayGrid';
import { MIN_WEEK_WIDTH, WeekdayRow } from './WeekdayRow';

interface RangeGridProps {
  range: DateRange;
  renderDay: RenderDay;
}

/** Lays out any run of dates by week. `DayGrid` handles only Gregorian months. */
export const RangeGrid = ({
  range: { from, to },
  renderDay,
}: RangeGridProps) => {
  const countryCode = useAppSelector(state => state.profile.countryCode);
  const dates = listDates({
    from: getWeekRange(countryCode, from).from,
    to: getWeekRange(countryCode, to).to,
  });
  return (
    <View style={styles.grid}>
      <WeekdayRow />
      {toChunks(dates, 7).map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.day}>
              {from <= date && date <= to && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '100%', minWidth: MIN_WEEK_WIDTH },
  week: { flexDirection: 'row' },
  day: { flex: 1 },
});
