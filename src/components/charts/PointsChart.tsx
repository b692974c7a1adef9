import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { FONTS, RADIUS, TYPE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { getDirectionProps } from '../../i18n/direction';
import { type Report, sumNights } from '../../store/diary/report';
import { splitPeriod } from '../../utils/periods';
import { Caption, Card } from '../common';

const HEIGHT = 180;

export const PointsChart = ({ report }: { report: Report }) => {
  const { t } = useTranslation();
  const { colors, direction, format } = useAppearance();
  const [width, setWidth] = useState(0);

  const { period } = report;
  const data = splitPeriod(period).map((bar, index) => ({
    label:
      period.kind === 'week' ? format.day(bar.from) : format.digits(index + 1),
    points: sumNights(report, bar).points,
  }));
  const spoken = data
    .map(
      ({ label, points }) =>
        `${label}: ${t('common.points', { count: points })}`,
    )
    .join(', ');

  return (
    <Card>
      <Caption>{t('entry.deedPoints')}</Caption>
      <View
        accessible
        role="img"
        aria-label={spoken}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden {...getDirectionProps('ltr', styles.chart)}>
          {width > 0 && (
            <BarChart
              data={direction === 'rtl' ? data.reverse() : data}
              xKey="label"
              yKey="points"
              width={width}
              height={HEIGHT}
              barRadius={RADIUS.sm}
              yTickCount={4}
              formatYLabel={format.number}
              theme={{
                background: colors.card,
                plotBackground: colors.card,
                grid: colors.line,
                axis: colors.line,
                mutedText: colors.secondary,
                series: [colors.brand],
                typography: {
                  fontFamily: FONTS.regular,
                  axisLabelSize: TYPE.caption.fontSize,
                },
              }}
            />
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
