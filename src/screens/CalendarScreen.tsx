import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../components/common';

export const CalendarScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.calendar')} />} />;
};
