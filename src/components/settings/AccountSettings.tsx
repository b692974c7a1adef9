import { localDateOf } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../store/entitlement';
import { syncDiary } from '../../store/sync/thunks';
import { DeleteAccountDialog, SignOutDialog } from '../account/accountDialogs';
import { type Setting, SettingsGroup } from './SettingsGroup';

const useSyncSetting = (): Setting => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { token, userId } = useAppSelector(state => state.account);
  const status = useAppSelector(state =>
    state.device.isOnline
      ? state.sync.isRunning
        ? 'syncing'
        : state.sync.problem
          ? 'failed'
          : 'idle'
      : 'offline',
  );
  const count = useAppSelector(state => state.diary.pendingKeys.length);

  if (!token) {
    return {
      icon: 'login',
      title: t('account.signIn'),
      detail: t(userId ? 'account.signInAgain' : 'account.signInWhy'),
      onPress: () => navigation.navigate('SignIn'),
    };
  }
  const lines = [
    (status !== 'idle' || !count) && t(`account.status.${status}`),
    count && t('account.unsent', { count }),
  ];
  return {
    icon: 'cloud-sync-outline',
    tone: 'teal',
    title: t('account.sync'),
    detail: lines.filter(Boolean).join('\n'),
    onPress: () => dispatch(syncDiary()),
  };
};

export const AccountSettings = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const navigation = useNavigation();
  const { plan, expiresAt } = useAppSelector(selectEntitlement);
  const planName = t(`plans.names.${plan}`);
  const subscription: Setting = {
    icon: 'star-four-points',
    tone: 'gold',
    title: t('plans.subscription'),
    detail: expiresAt
      ? t('plans.until', {
          plan: planName,
          date: format.date(localDateOf(new Date(expiresAt))),
        })
      : planName,
    onPress: () => navigation.navigate('Paywall'),
  };
  return (
    <SettingsGroup
      caption={t('account.title')}
      settings={[useSyncSetting(), subscription]}
    />
  );
};

export const LeaveSettings = () => {
  const { t } = useTranslation();
  const hasAccount = useAppSelector(state => state.account.userId !== null);
  return (
    hasAccount && (
      <SettingsGroup
        settings={[
          {
            icon: 'logout',
            tone: 'secondary',
            title: t('account.signOut'),
            Panel: SignOutDialog,
          },
          {
            icon: 'account-remove-outline',
            tone: 'danger',
            title: t('account.delete'),
            Panel: DeleteAccountDialog,
          },
        ]}
      />
    )
  );
};
