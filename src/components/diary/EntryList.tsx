import { monthOf, type SearchTerm } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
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
import { Loading, Notice, Text } from '../common';
import { DeleteEntryDialog } from '../entry/DeleteEntryDialog';
import { EntryRow } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';

interface ItemProps {
  entry: StoredEntry;
  terms?: SearchTerm[];
  opensMonth: boolean;
  onDelete: (entry: StoredEntry) => void;
}

const Item = memo(({ entry, terms, opensMonth, onDelete }: ItemProps) => {
  const navigation = useNavigation();
  const { format } = useAppearance();
  return (
    <View style={styles.item}>
      {opensMonth && (
        <Text
          role="heading"
          aria-level={2}
          size="detail"
          weight="medium"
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
        <EntryRow entry={entry} terms={terms} />
      </SwipeToDelete>
    </View>
  );
});

interface EntryListProps {
  keys: EntryKey[];
  terms?: SearchTerm[];
  header: ReactNode;
  emptyState: ReactNode;
}

export const EntryList = ({
  keys,
  terms,
  header,
  emptyState,
}: EntryListProps) => {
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
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <View style={styles.empty}>
            {isLoading ? <Loading /> : emptyState}
          </View>
        }
        refreshing={refresh.isBusy}
        onRefresh={
          isSignedIn
            ? () => refresh.run(() => dispatch(syncDiary()))
            : undefined
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {unreadableCount > 0 && (
              <Notice
                variant="error"
                text={t('diary.unreadable', { count: unreadableCount })}
                action={{
                  label: t('common.tryAgain'),
                  onPress: retryUnreadable,
                }}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <Item
            entry={item}
            terms={terms}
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
};

const styles = StyleSheet.create({
  list: {
    ...COLUMN,
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
  },
  empty: { flexGrow: 1 },
  header: { gap: SPACE.sm },
  item: { paddingTop: SPACE.sm },
  month: { paddingVertical: SPACE.sm },
});
