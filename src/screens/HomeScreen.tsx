import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../components/common';
import { StreakCard } from '../components/home/StreakCard';
import { TonightCard } from '../components/home/TonightCard';
import { UnfinishedCard } from '../components/home/UnfinishedCard';
import { useProfile } from '../hooks/useProfile';

export const HomeScreen = () => {
  const { t } = useTranslation();
  const { profile } = useProfile();
  return (
    <Screen
      header={
        <TabHeader subtitle={t('home.greeting')} title={profile.displayName} />
      }
    >
      <TonightCard />
      <UnfinishedCard />
      <StreakCard />
    </Screen>
  );
};
