import type { LocalDate, MonthKey } from '@muhasabah/core';
import { createContext, memo, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

export type RenderDay = (date: LocalDate) => ReactNode;

interface DayGridProps {
  month: MonthKey;
  firstWeekday: number;
  renderDay: RenderDay;
}

// `Calendar` reads `theme` only on mount, so colours are set by the parent and by `renderDay`.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// Keeps `dayComponent` referentially stable: a new component would remount every cell and lose focus.
const RenderDayContext = createContext<RenderDay>(() => null);

const Day = ({ date }: { date?: DateData }) => {
  const renderDay = useContext(RenderDayContext);
  return <View style={styles.day}>{date && renderDay(date.dateString)}</View>;
};

const EmptyHeader = () => null;

export const DayGrid = memo(
  ({ month, firstWeekday, renderDay }: DayGridProps) => (
    <RenderDayContext value={renderDay}>
      {/* Without `key`, `Calendar` announces each month change in English. */}
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={Day}
        theme={THEME}
        style={styles.calendar}
      />
    </RenderDayContext>
  ),
);

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch' },
});
