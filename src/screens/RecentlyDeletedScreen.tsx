import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EmptyState,
  Header,
  Loading,
  Screen,
  Text,
} from '../components/common';
import { TrashCard } from '../components/trash/TrashCard';
import { COLUMN, SPACE } from '../constants/theme';
import { useLoaded } from '../hooks/useLoaded';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { pruneTrash, TRASH_DAYS } from '../store/trash/thunks';

const TrashList = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const revision = useAppSelector(state => state.diary.revision);
  const loadItems = useCallback(() => dispatch(pruneTrash()), [dispatch]);
  const { value: items, status, retry } = useLoaded(loadItems, revision);
  const note = t('trash.note', { days: TRASH_DAYS });

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        text={t('common.failed')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    );
  }
  if (!items) {
    return <Loading />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon="delete-empty-outline"
        title={t('trash.empty')}
        text={note}
      />
    );
  }
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <TrashCard item={item} onRemoved={retry} />}
      ListHeaderComponent={
        <Text size="detail" tone="secondary">
          {note}
        </Text>
      }
      contentContainerStyle={[
        styles.list,
        { paddingBottom: SPACE.md + bottom },
      ]}
    />
  );
};

export const RecentlyDeletedScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen variant="list" header={<Header title={t('trash.title')} />}>
      <TrashList />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { ...COLUMN, gap: 12, padding: SPACE.md },
});
