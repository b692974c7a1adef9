import { BASE_POINTS, DEED_CATEGORIES } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { DEED_ICONS } from '../../constants/icons';
import { Card, Row, Sheet, Text } from '../common';

export const PointsSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('home.aboutPoints')} onClose={onClose}>
      <Text>{t('home.pointsMeaning')}</Text>
      <Card variant="rows">
        {DEED_CATEGORIES.map(category => (
          <Row
            key={category}
            {...DEED_ICONS[category]}
            title={t(`entry.categories.${category}`)}
            detail={t('common.points', { count: BASE_POINTS[category] })}
          />
        ))}
      </Card>
    </Sheet>
  );
};
