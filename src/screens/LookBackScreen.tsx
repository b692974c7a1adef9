import { useTranslation } from 'react-i18next';
import { HeatMap } from '../components/charts/HeatMap';
import { PeriodReport } from '../components/charts/PeriodReport';
import { Header, Screen } from '../components/common';
import { LastYearCard } from '../components/diary/LastYearCard';
import { useProfile } from '../hooks/useProfile';

export const LookBackScreen = () => {
  const { t } = useTranslation();
  const { profile } = useProfile();
  return (
    <Screen header={<Header title={t('lookBack.title')} />}>
      <LastYearCard />
      <HeatMap />
      {!profile.quietMode && <PeriodReport />}
    </Screen>
  );
};
