import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MakeBookButton } from '../components/book/MakeBookButton';
import { type BookPeriod, PeriodPicker } from '../components/book/PeriodPicker';
import {
  Header,
  Loading,
  Notice,
  Screen,
  SkyCard,
  Star,
  Text,
} from '../components/common';
import { EmptyDiary } from '../components/diary/EmptyDiary';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { useAppearance } from '../context/AppearanceContext';
import { useHijri } from '../hooks/useHijri';
import { useLiveKeys } from '../hooks/useLiveKeys';
import { useAppSelector } from '../hooks/useStore';
import { MAX_VOLUME_ENTRIES } from '../store/book/thunks';
import { getDiaryYears } from '../store/book/years';
import { type EntryKey, getKeysBetween } from '../store/diary/keys';
import { formatRange } from '../utils/periods';

const BookForm = ({ keys }: { keys: EntryKey[] }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const profile = useAppSelector(state => state.profile);
  const [period, setPeriod] = useState<BookPeriod>(() => ({
    ...getDiaryYears(keys, 'gregorianYear', profile)[0]!,
    kind: 'gregorianYear',
  }));
  const [starredOnly, setStarredOnly] = useState(false);
  const [includesDeeds, setIncludesDeeds] = useState(true);
  const { from, to } = period;
  const entryCount = getKeysBetween(
    useLiveKeys(starredOnly) ?? keys,
    from,
    to,
  ).length;

  return (
    <Screen
      header={<Header title={t('book.title')} />}
      footer={
        <MakeBookButton
          options={{ from, to, starredOnly, includesDeeds }}
          isEmpty={entryCount === 0}
        />
      }
    >
      <SkyCard>
        <Star size={40} tone="skyGold" />
        <Text size="large" weight="bold" tone="onSky" centered>
          {t('book.entries', { count: entryCount })}
        </Text>
        <Text size="detail" tone="onSky" centered>
          {formatRange(period, format.date)}
        </Text>
        <Text size="caption" tone="skyGold" centered>
          {formatRange(period, hijri.full)}
        </Text>
      </SkyCard>
      <PeriodPicker keys={keys} period={period} onChange={setPeriod} />
      <SettingsGroup
        settings={[
          {
            icon: 'star',
            tone: 'gold',
            title: t('book.starredOnly'),
            isOn: starredOnly,
            onPress: () => setStarredOnly(!starredOnly),
          },
          {
            icon: 'sprout',
            tone: 'success',
            title: t('book.includeDeeds'),
            isOn: includesDeeds,
            onPress: () => setIncludesDeeds(!includesDeeds),
          },
        ]}
      />
      {entryCount > MAX_VOLUME_ENTRIES && (
        <Notice icon="bookshelf" text={t('book.volumes')} />
      )}
      <Notice text={t('book.note')} />
    </Screen>
  );
};

export const BookScreen = () => {
  const { t } = useTranslation();
  const keys = useLiveKeys();
  return keys?.length ? (
    <BookForm keys={keys} />
  ) : (
    <Screen header={<Header title={t('book.title')} />}>
      {keys ? <EmptyDiary /> : <Loading />}
    </Screen>
  );
};
