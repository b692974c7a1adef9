import { type MonthKey, monthOf } from '@muhasabah/core';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { DiaryLoadNotice } from '../components/account/DiaryLoadState';
import { Notice, ProgressBar, Screen } from '../components/common';
import { DiaryHeader } from '../components/diary/DiaryHeader';
import { EmptyDiary, EmptyResults } from '../components/diary/EmptyDiary';
import { EntryList } from '../components/diary/EntryList';
import { FilterChips } from '../components/diary/FilterChips';
import { NewerMonthLinks } from '../components/diary/NewerMonthLinks';
import { SearchField } from '../components/diary/SearchField';
import { COLUMN, SPACE } from '../constants/theme';
import { useDiarySearch } from '../hooks/useDiarySearch';
import { useAppSelector } from '../hooks/useStore';
import { getKeyDate, getKeysBetween } from '../store/diary/keys';
import { EMPTY_SEARCH, type Search } from '../store/search/thunks';
import { selectIsDiaryLoaded } from '../store/sync/selectors';

const Diary = () => {
  const { t } = useTranslation();
  const allKeys = useAppSelector(state => state.diary.keys);
  const isLoaded = useAppSelector(selectIsDiaryLoaded);
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const [firstMonth, setFirstMonth] = useState<MonthKey | null>(null);
  const { value: results, status, progress, retry } = useDiarySearch(search);

  const keys = results?.keys ?? allKeys;
  const listedKeys = useMemo(
    () => (firstMonth ? getKeysBetween(keys, '', `${firstMonth}-31`) : keys),
    [firstMonth, keys],
  );
  const newerKey = keys[keys.length - listedKeys.length - 1];

  const resultCount = results?.keys.length;
  useEffect(() => {
    if (resultCount !== undefined) {
      AccessibilityInfo.announceForAccessibility(
        t('diary.found', { count: resultCount }),
      );
    }
  }, [resultCount, t]);

  const handleSearchChange = (change: Partial<Search>) => {
    setSearch({ ...search, ...change });
    setFirstMonth(null);
  };

  return (
    <Screen
      variant="list"
      header={
        <DiaryHeader
          resultKeys={results?.keys}
          firstMonth={firstMonth}
          onJump={setFirstMonth}
        />
      }
    >
      {allKeys.length > 0 && (
        <View style={styles.search}>
          <SearchField
            query={search.query}
            onChange={query => handleSearchChange({ query })}
          />
          <View style={styles.progress}>
            {status === 'loading' && progress > 0 && progress < 1 && (
              <ProgressBar progress={progress} />
            )}
          </View>
          <FilterChips search={search} onChange={handleSearchChange} />
        </View>
      )}
      <EntryList
        // Another search or month starts at the top. An edit keeps the scroll position.
        key={JSON.stringify([results?.search, firstMonth])}
        keys={listedKeys}
        terms={results?.terms}
        header={
          <>
            {!isLoaded && allKeys.length > 0 && <DiaryLoadNotice />}
            {status === 'failed' && (
              <Notice
                variant="error"
                text={t('common.failed')}
                action={{ label: t('common.tryAgain'), onPress: retry }}
              />
            )}
            {newerKey && (
              <NewerMonthLinks
                nextMonth={monthOf(getKeyDate(newerKey))}
                onJump={setFirstMonth}
              />
            )}
          </>
        }
        emptyState={
          results ? (
            <EmptyResults
              search={results.search}
              onClear={() => handleSearchChange(EMPTY_SEARCH)}
            />
          ) : (
            !newerKey && <EmptyDiary />
          )
        }
      />
    </Screen>
  );
};

/** Keyed by the account, so that the next person never sees the last one's search. */
export const DiaryScreen = () => (
  <Diary key={useAppSelector(state => state.account.userId)} />
);

const styles = StyleSheet.create({
  search: {
    ...COLUMN,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  progress: { height: SPACE.sm, justifyContent: 'center' },
});
