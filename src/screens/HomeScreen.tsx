import { addDays } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { NextSacredDateCard } from '../components/calendar/NextSacredDateCard';
import { Screen, TabHeader } from '../components/common';
import { IntentionCard } from '../components/entry/IntentionCard';
import { StreakCard } from '../components/home/StreakCard';
import { TonightCard } from '../components/home/TonightCard';
import { UnfinishedCard } from '../components/home/UnfinishedCard';
import { WriteYourselfCard } from '../components/home/WriteYourselfCard';
import { useEntriesBetween } from '../hooks/useEntries';
import { useProfile } from '../hooks/useProfile';
import { useAppSelector } from '../hooks/useStore';
import { findIntention } from '../store/diary/recent';

export const HomeScreen = () => {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const tonight = useAppSelector(state => state.device.tonight);
  const { entries } = useEntriesBetween(addDays(tonight, -1));
  return (
    <Screen
      header={
        <TabHeader subtitle={t('home.greeting')} title={profile.displayName} />
      }
    >
      <TonightCard />
      <UnfinishedCard />
      <IntentionCard
        title={t('home.intention')}
        intention={findIntention(tonight, entries)}
      />
      {!profile.quietMode && <StreakCard />}
      <NextSacredDateCard />
      <WriteYourselfCard />
    </Screen>
  );
};
