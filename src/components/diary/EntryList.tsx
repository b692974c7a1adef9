import { monthOf } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { usePagedEntries } from '../../hooks/usePagedEntries';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { type EntryKey, getEntryKey } from '../../store/diary/keys';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { syncDiary } from '../../store/sync/thunks';
import { EmptyState, Loading, Notice, Text } from '../common';
import { DeleteEntryDialog } from '../entry/DeleteEntryDialog';
import { EntryRow } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';

interface ItemProps {
  entry: StoredEntry;
  query?: string;
  opensMonth: boolean;
  onDelete: (entry: StoredEntry) => void;
}

const Item = memo(({ entry, query, opensMonth, onDelete }: ItemProps) => {
  const navigation = useNavigation();
  const { format } = useAppearance();
  return (
    <View style={styles.item}>
      {opensMonth && (
        <Text
          role="heading"
          aria-level={2}
          size="caption"
          weight="bold"
          tone="secondary"
          style={styles.month}
        >
          {format.monthAndYear(entry.localDate)}
        </Text>
      )}
      <SwipeToDelete
        onPress={() =>
          navigation.navigate('Entry', { entryKey: getEntryKey(entry) })
        }
        onDelete={() => onDelete(entry)}
      >
        <EntryRow entry={entry} query={query} />
      </SwipeToDelete>
    </View>
  );
});

const NoEntries = ({ isSearch }: { isSearch: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = {
    label: t('diary.goHome'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
  };
  return isSearch ? (
    <EmptyState icon="magnify" text={t('diary.noMatch')} />
  ) : (
    <EmptyState
      icon="book-open-page-variant"
      text={t('diary.empty')}
      action={goHome}
    />
  );
};

interface EntryListProps {
  keys: EntryKey[];
  /** Set when the keys are the results of a search. */
  query?: string;
}

export const EntryList = memo(({ keys, query }: EntryListProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(state => state.account.token !== null);
  const refresh = useTask();
  const { entries, isLoading, loadMore, unreadableCount, retryUnreadable } =
    usePagedEntries(keys);
  const [deleting, setDeleting] = useState<StoredEntry | null>(null);

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={getEntryKey}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={7}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          isLoading ? <Loading /> : <NoEntries isSearch={query !== undefined} />
        }
        refreshing={refresh.isBusy}
        onRefresh={
          isSignedIn
            ? () => refresh.run(() => dispatch(syncDiary()))
            : undefined
        }
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Notice
              variant="error"
              text={t('diary.unreadable', { count: unreadableCount })}
              action={{ label: t('common.tryAgain'), onPress: retryUnreadable }}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <Item
            entry={item}
            query={query}
            opensMonth={
              monthOf(item.localDate) !==
              monthOf(entries[index - 1]?.localDate ?? '')
            }
            onDelete={setDeleting}
          />
        )}
      />
      {deleting && (
        <DeleteEntryDialog entry={deleting} onClose={() => setDeleting(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  list: {
    ...COLUMN,
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
  },
  item: { paddingTop: SPACE.sm },
  month: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
});
