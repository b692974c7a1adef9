import { DEED_CATEGORIES } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEED_ICONS } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import type { Report } from '../../store/diary/report';
import { Bar, Caption, Card, IconTile, Text } from '../common';

export const CategoryChart = ({ deeds }: Pick<Report, 'deeds'>) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const rows = DEED_CATEGORIES.map(category => ({
    category,
    count: deeds.filter(deed => deed === category).length,
  }));
  const most = Math.max(1, ...rows.map(row => row.count));

  return (
    <Card>
      <Caption>{t('lookBack.byCategory')}</Caption>
      {rows.map(({ category, count }) => (
        <View key={category} accessible style={styles.row}>
          <IconTile {...DEED_ICONS[category]} />
          <View style={styles.measure}>
            <View style={styles.labels}>
              <Text size="detail">{t(`entry.categories.${category}`)}</Text>
              <Text size="detail" weight="bold">
                {format.number(count)}
              </Text>
            </View>
            <Bar progress={count / most} tone={DEED_ICONS[category].tone} />
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  measure: { flex: 1, gap: SPACE.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
