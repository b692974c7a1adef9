import { useTranslation } from 'react-i18next';
import { Card, IconTile, Text } from '../common';

export const SupportCard = () => {
  const { t } = useTranslation();
  return (
    <Card>
      <IconTile icon="heart" tone="rose" />
      <Text>{t('support.text')}</Text>
    </Card>
  );
};
