import {
  findWeekdayOnOrAfter,
  getFirstWeekday,
  monthAfter,
  monthBefore,
  type MonthKey,
} from '@muhasabah/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { Card, IconButton, Text } from '../common';
import { DayGrid, type RenderDay } from './DayGrid';

interface MonthGridProps {
  month: MonthKey;
  onChangeMonth: (month: MonthKey) => void;
  lastMonth?: MonthKey;
  /** Shown under the month's name. */
  subtitle?: string;
  /** Fills a seventh of the width, which is never less than a touch target. */
  renderDay: RenderDay;
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const PADDING = 2;

/** A card with a Gregorian month, its weeks starting as they do in the user's country. */
export const MonthGrid = ({
  month,
  onChangeMonth,
  lastMonth,
  subtitle,
  renderDay,
}: MonthGridProps) => {
  const { t } = useTranslation();
  const { format, language } = useAppearance();
  const firstWeekday = getFirstWeekday(
    useAppSelector(state => state.profile.countryCode),
  );
  const firstDate = `${month}-01`;
  // Arabic doesn't shorten the names of days.
  const weekdayName = language === 'ar' ? format.weekdayLetter : format.weekday;

  // Deferring both props lets React render the day cells in interruptible slices.
  const deferredMonth = useDeferredValue(month);
  const deferredRenderDay = useDeferredValue(renderDay);

  const turnTo = (other: MonthKey) => {
    onChangeMonth(other);
    AccessibilityInfo.announceForAccessibility(
      format.monthAndYear(`${other}-01`),
    );
  };

  return (
    <Card variant="rows" style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => turnTo(monthBefore(month))}
        />
        <View style={styles.share}>
          <Text role="heading" aria-level={2} weight="bold" centered>
            {format.monthAndYear(firstDate)}
          </Text>
          {subtitle && (
            <Text size="caption" tone="gold" centered>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={lastMonth !== undefined && month >= lastMonth}
          onPress={() => turnTo(monthAfter(month))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEK.map(column => (
          <Text
            key={column}
            size="caption"
            tone="secondary"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.share}
          >
            {weekdayName(
              findWeekdayOnOrAfter(firstDate, firstWeekday + column),
            )}
          </Text>
        ))}
      </View>
      <DayGrid
        month={deferredMonth}
        firstWeekday={firstWeekday}
        renderDay={deferredRenderDay}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    // On the narrowest phones this reaches into the screen's margins.
    minWidth: WEEK.length * TOUCH_TARGET + 2 * (PADDING + 1),
    paddingHorizontal: PADDING,
    paddingVertical: SPACE.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: SPACE.sm },
});
