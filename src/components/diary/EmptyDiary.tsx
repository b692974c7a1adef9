import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import type { Search } from '../../store/search/thunks';
import { selectIsDiaryLoaded } from '../../store/sync/selectors';
import { DiaryLoadState } from '../account/DiaryLoadState';
import { EmptyState } from '../common';

export const EmptyDiary = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAppSelector(selectIsDiaryLoaded)) {
    return <DiaryLoadState />;
  }
  return (
    <EmptyState
      icon="book-open-page-variant"
      text={t('diary.empty')}
      action={{
        label: t('diary.goHome'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
};

interface EmptyResultsProps {
  search: Search;
  onClear: () => void;
}

export const EmptyResults = ({ search, onClear }: EmptyResultsProps) => {
  const { t } = useTranslation();
  const isStarFilter = !search.query.trim() && !search.category;
  return (
    <EmptyState
      icon={isStarFilter ? 'star-outline' : 'magnify'}
      text={t(isStarFilter ? 'diary.noStars' : 'diary.noMatch')}
      action={{ label: t('diary.showAll'), onPress: onClear }}
    />
  );
};
