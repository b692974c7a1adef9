import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSyncStatus } from '../../store/sync/selectors';
import { syncDiary } from '../../store/sync/thunks';
import { EmptyState, Notice } from '../common';

const useLoadState = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(selectSyncStatus);
  if (status === 'locked') {
    return {
      icon: 'lock-outline',
      title: t('encryption.lockedTitle'),
      text: t('encryption.lockedText'),
      action: {
        label: t('encryption.enterCode'),
        onPress: () => navigation.navigate('Encryption'),
      },
    } as const;
  }
  if (status === 'syncing') {
    return {
      icon: 'cloud-download-outline',
      text: t('account.load.loading'),
    } as const;
  }
  return {
    icon: 'cloud-alert',
    text: t('account.load.failed'),
    action: {
      label: t('common.tryAgain'),
      onPress: () => dispatch(syncDiary()),
    },
  } as const;
};

/** Replaces the empty list while `selectIsDiaryLoaded` is false. */
export const DiaryLoadState = () => <EmptyState {...useLoadState()} />;

/** Stands above a partial list while `selectIsDiaryLoaded` is false. */
export const DiaryLoadNotice = () => {
  const { icon, title, text, action } = useLoadState();
  return <Notice icon={icon} text={title ?? text} action={action} />;
};
