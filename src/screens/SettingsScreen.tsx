import { useTranslation } from 'react-i18next';
import { AccountNotices } from '../components/account/AccountNotices';
import { Screen, TabHeader } from '../components/common';
import {
  AccountSettings,
  LeaveSettings,
} from '../components/settings/AccountSettings';
import { PrivacySettings } from '../components/settings/PrivacySettings';
import { ProfileHead } from '../components/settings/ProfileHead';
import { ReflectionSettings } from '../components/settings/ReflectionSettings';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { useProfileSettings } from '../components/settings/useProfileSettings';
import { useAppSelector } from '../hooks/useStore';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const { language, theme, country } = useProfileSettings();
  const hasAccount = useAppSelector(state => state.account.userId !== null);
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <ProfileHead />
      {hasAccount && <AccountNotices />}
      <AccountSettings />
      <SettingsGroup
        caption={t('settings.general')}
        settings={[language, theme, country]}
      />
      <ReflectionSettings />
      <PrivacySettings />
      <LeaveSettings />
    </Screen>
  );
};
