import { localDateOf } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectEncryptionState } from '../../store/account/selectors';
import { selectEntitlement } from '../../store/entitlement';
import { selectSyncStatus } from '../../store/sync/selectors';
import { syncDiary } from '../../store/sync/thunks';
import { DeleteAccountDialog, SignOutDialog } from '../account/accountDialogs';
import { type Setting, SettingsGroup } from './SettingsGroup';

const PROBLEM_TEXTS = {
  unknown: 'unknown',
  future_date: 'futureDate',
  night_full: 'nightFull',
  account_full: 'accountFull',
  too_many_versions: 'tooManyVersions',
} as const;

const useSyncSettings = (): Setting[] => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(selectSyncStatus);
  const problem = useAppSelector(state => state.sync.problem ?? 'unknown');
  const encryptionState = useAppSelector(selectEncryptionState);
  const count = useAppSelector(state => state.diary.pendingKeys.length);

  if (status === 'ended') {
    return [];
  }
  if (status === 'guest') {
    return [
      {
        icon: 'login',
        title: t('account.signIn'),
        detail: t('account.signInWhy'),
        onPress: () => navigation.navigate('SignIn'),
      },
    ];
  }
  const lines = [
    status === 'failed'
      ? t(`account.problems.${PROBLEM_TEXTS[problem]}`)
      : t(`account.status.${status}`),
    count > 0 && t('account.unsent', { count }),
  ];
  const handleEncryption = () => navigation.navigate('Encryption');
  return [
    {
      icon: 'cloud-sync-outline',
      tone: 'teal',
      title: t('account.sync'),
      detail: lines.filter(Boolean).join('\n'),
      onPress:
        status === 'locked' ? handleEncryption : () => dispatch(syncDiary()),
    },
    {
      icon: 'shield-lock-outline',
      title: t('encryption.setting'),
      detail: t(`encryption.states.${encryptionState}`),
      onPress: handleEncryption,
    },
  ];
};

export const AccountSettings = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const navigation = useNavigation();
  const { plan, expiresAt } = useAppSelector(selectEntitlement);
  const { billing } = useServices();
  const planName = t(`plans.names.${plan}`);
  const subscription: Setting = {
    icon: 'star-four-points',
    tone: 'gold',
    title: t(billing ? 'plans.subscription' : 'plans.freeTitle'),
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
      settings={[...useSyncSettings(), subscription]}
    />
  );
};

export const LeaveSettings = () => {
  const { t } = useTranslation();
  const hasAccount = useAppSelector(state => state.account.token !== null);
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
