import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import type { Report } from '../../store/diary/report';
import { Card, EmptyState, Text } from '../common';
import { CategoryChart } from './CategoryChart';
import { PointsChart } from './PointsChart';

const Figure = ({ label, value }: { label: string; value: number }) => (
  <View accessible role="group" style={styles.figure}>
    <Text size="title" weight="bold" tone="brand" centered>
      {useAppearance().format.number(value)}
    </Text>
    <Text size="caption" tone="secondary" centered>
      {label}
    </Text>
  </View>
);

export const ReportCards = memo(({ report }: { report: Report }) => {
  const { t } = useTranslation();
  if (report.nights === 0) {
    return <EmptyState icon="chart-box-outline" text={t('lookBack.empty')} />;
  }
  return (
    <>
      <Card style={styles.figures}>
        <Figure label={t('lookBack.nights')} value={report.nights} />
        <Figure label={t('lookBack.deeds')} value={report.deeds.length} />
        <Figure label={t('entry.deedPoints')} value={report.points} />
      </Card>
      {report.points > 0 && <PointsChart bars={report.bars} />}
      <CategoryChart deeds={report.deeds} />
    </>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1 },
});
