import { getRamadanRange, summarizeRamadan } from '@muhasabah/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Loading, Notice, Screen } from '../components/common';
import { MakeUpFastsCard } from '../components/ramadan/MakeUpFastsCard';
import { OwnWordsCard } from '../components/ramadan/OwnWordsCard';
import { RamadanBanner } from '../components/ramadan/RamadanBanner';
import { RamadanNightsCard } from '../components/ramadan/RamadanNightsCard';
import { useEntriesBetween } from '../hooks/useEntries';
import { useLoaded } from '../hooks/useLoaded';
import { useProfile } from '../hooks/useProfile';
import type { ScreenProps } from '../navigation/routes';
import { chooseRamadanQuotes } from '../utils/ramadanQuotes';

export const RamadanScreen = ({ route }: ScreenProps<'Ramadan'>) => {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const { hijriYear } = route.params;
  const range = getRamadanRange(profile, hijriYear);
  const { entries, isLoading } = useEntriesBetween(range.from, range.to);
  const { value: quotes = [] } = useLoaded(
    useCallback(
      async () => (isLoading ? [] : chooseRamadanQuotes(profile, entries)),
      [entries, isLoading, profile],
    ),
  );

  return (
    <Screen header={<Header title={t('ramadan.title')} />}>
      <RamadanBanner hijriYear={hijriYear} />
      {isLoading ? (
        <Loading />
      ) : (
        <>
          <RamadanNightsCard summary={summarizeRamadan(range, entries)} />
          {entries.length === 0 && <Notice text={t('ramadan.empty')} />}
          {quotes.length > 0 && <OwnWordsCard quotes={quotes} />}
          <MakeUpFastsCard hijriYear={hijriYear} />
        </>
      )}
    </Screen>
  );
};
