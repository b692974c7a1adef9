import {
  type DateRange,
  daysBetween,
  isExcused,
  type LocalDate,
  ringFill,
} from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useOpenNight } from '../../hooks/useOpenNight';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { type Report, sumNights } from '../../store/diary/report';
import { type Period, splitPeriod } from '../../utils/periods';
import { RangeGrid } from '../calendar/RangeGrid';
import { Text } from '../common';
import { HeatCell } from './HeatCell';

/** For a written night whose points must not show. */
const NEUTRAL_INTENSITY = 0.5;

interface HeatMapProps {
  period: Period;
  /** Undefined while it loads. */
  report?: Report;
}

export const NightHeatMap = ({ period, report }: HeatMapProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const { dailyGoal, quietMode } = useProfile().profile;
  const { openNight, entryChooser } = useOpenNight();
  const tonight = useAppSelector(state => state.device.tonight);
  const { excusedPeriods } = useAppSelector(state => state.observance);
  const isHijri = period.kind === 'hijriMonth';

  const describeNight = (night: LocalDate) => {
    const points = report?.nightPoints[night];
    if (points === undefined) {
      return { intensity: null, status: t('calendar.unwritten') };
    }
    return quietMode || points === 0 || isExcused(excusedPeriods, night)
      ? { intensity: NEUTRAL_INTENSITY, status: t('calendar.written') }
      : {
          intensity: ringFill(points, dailyGoal),
          status: t('common.points', { count: points }),
        };
  };

  const renderDay = (night: LocalDate) => {
    const { intensity, status } = describeNight(night);
    return (
      <HeatCell
        text={isHijri ? hijri.day(night) : format.day(night)}
        label={`${isHijri ? hijri.full(night) : format.date(night)}, ${status}`}
        intensity={intensity}
        onPress={
          night <= tonight || intensity !== null
            ? () => openNight(night)
            : undefined
        }
      />
    );
  };

  return (
    <>
      <RangeGrid range={period} renderDay={renderDay} />
      <Text size="caption" tone="secondary" centered style={styles.hint}>
        {t('calendar.nightHint')}
      </Text>
      {entryChooser}
    </>
  );
};

interface MonthHeatMapProps extends HeatMapProps {
  onOpenMonth: (firstDate: LocalDate) => void;
}

export const MonthHeatMap = ({
  period,
  report,
  onOpenMonth,
}: MonthHeatMapProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const { quietMode } = useProfile().profile;
  const tonight = useAppSelector(state => state.device.tonight);

  const renderMonth = (month: DateRange) => {
    const { from, to } = month;
    const nightCount = report ? sumNights(report, month).nightCount : 0;
    const intensity = quietMode
      ? NEUTRAL_INTENSITY
      : nightCount / (daysBetween(from, to) + 1);
    const status = t(nightCount ? 'calendar.written' : 'calendar.unwritten');
    return (
      <View key={from} style={styles.month}>
        <HeatCell
          text={format.shortMonth(from)}
          label={`${format.monthAndYear(from)}, ${status}`}
          intensity={nightCount ? intensity : null}
          onPress={from <= tonight ? () => onOpenMonth(from) : undefined}
        />
      </View>
    );
  };

  return (
    <View style={styles.year}>{splitPeriod(period).map(renderMonth)}</View>
  );
};

const styles = StyleSheet.create({
  hint: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.md },
  year: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
  month: { width: '25%' },
});
