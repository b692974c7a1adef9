import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader } from '../components/common';
import { EntryList } from '../components/diary/EntryList';
import { useAppSelector } from '../hooks/useStore';

export const DiaryScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keys = useAppSelector(state => state.diary.keys);
  const goHome = {
    label: t('diary.goHome'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
  };
  return (
    <Screen
      variant="list"
      header={<TabHeader title={t('common.tabs.diary')} />}
    >
      <EntryList
        keys={keys}
        empty={
          <EmptyState
            icon="book-open-page-variant"
            text={t('diary.empty')}
            action={goHome}
          />
        }
      />
    </Screen>
  );
};
