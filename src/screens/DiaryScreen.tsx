import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  ProgressBar,
  Screen,
  TabHeader,
} from '../components/common';
import { EntryList } from '../components/diary/EntryList';
import { SearchPanel } from '../components/diary/SearchPanel';
import { COLUMN, SPACE } from '../constants/theme';
import { type Search, useDiarySearch } from '../hooks/useDiarySearch';
import { useAppSelector } from '../hooks/useStore';

const NO_SEARCH: Search = { query: '', category: null };

export const DiaryScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keys = useAppSelector(state => state.diary.keys);
  const [search, setSearch] = useState<Search | null>(null);
  const {
    value: found,
    status,
    progress,
  } = useDiarySearch(search ?? NO_SEARCH);

  return (
    <Screen
      variant="list"
      header={
        <TabHeader title={t('common.tabs.diary')}>
          <IconButton
            variant="round"
            icon={search ? 'close' : 'magnify'}
            label={t(search ? 'common.close' : 'diary.search')}
            onPress={() => setSearch(search ? null : NO_SEARCH)}
          />
          <IconButton
            variant="round"
            icon="chart-box-outline"
            label={t('lookBack.title')}
            onPress={() => navigation.navigate('LookBack')}
          />
        </TabHeader>
      }
    >
      {search && (
        <View style={styles.search}>
          <SearchPanel search={search} onChange={setSearch} />
          <View style={styles.progress}>
            {status === 'loading' && progress > 0 && (
              <ProgressBar progress={progress} />
            )}
          </View>
        </View>
      )}
      <EntryList keys={found?.keys ?? keys} query={found?.query} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {
    ...COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
  },
  progress: { height: 6 },
});
