import { BASE_POINTS, DEED_CATEGORIES, type LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { DEED_ICONS } from '../../constants/icons';
import { Card, Row, Sheet, Text } from '../common';
import { ExcusedSwitch } from '../ramadan/ExcusedSwitch';

interface PointsSheetProps {
  night: LocalDate;
  onClose: () => void;
}

export const PointsSheet = ({ night, onClose }: PointsSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('home.aboutPoints')} onClose={onClose}>
      <Text>{t('home.pointsMeaning')}</Text>
      <ExcusedSwitch night={night} />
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
