import { useTranslation } from 'react-i18next';
import { AccountNotices } from '../components/account/AccountNotices';
import { NextSacredDateCard } from '../components/calendar/NextSacredDateCard';
import { Screen, TabHeader } from '../components/common';
import { IntentionCard } from '../components/entry/IntentionCard';
import { JoinNotice } from '../components/entry/JoinNotice';
import { NightSwitch } from '../components/home/NightSwitch';
import { StreakCard } from '../components/home/StreakCard';
import { TonightCard } from '../components/home/TonightCard';
import { UnfinishedCard } from '../components/home/UnfinishedCard';
import { YourRamadanCard } from '../components/ramadan/YourRamadanCard';
import { ReminderNotice } from '../components/settings/ReminderNotice';
import { useHomeNight } from '../hooks/useHomeNight';
import { useIntention } from '../hooks/useIntention';
import { useNightName } from '../hooks/useNightName';
import { useAppSelector } from '../hooks/useStore';

export const HomeScreen = () => {
  const { t } = useTranslation();
  const displayName = useAppSelector(state => state.profile.displayName);
  const { today, tonight } = useAppSelector(state => state.device);
  const { night, offersLastNight, chooseNight } = useHomeNight();
  const intention = useIntention(tonight);
  const { eidGreeting } = useNightName(today);
  const greeting = eidGreeting ?? t('home.greeting');

  return (
    <Screen
      header={
        displayName ? (
          <TabHeader subtitle={greeting} title={displayName} />
        ) : (
          <TabHeader title={greeting} />
        )
      }
    >
      <TonightCard
        night={night}
        nightSwitch={
          offersLastNight && (
            <NightSwitch chosenNight={night} onChoose={chooseNight} />
          )
        }
      />
      <YourRamadanCard />
      <AccountNotices />
      <JoinNotice night={night} />
      <UnfinishedCard />
      <IntentionCard title={t('home.intention')} intention={intention} />
      <StreakCard currentNight={night} />
      <ReminderNotice />
      <NextSacredDateCard night={night} />
    </Screen>
  );
};
