import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../components/common';
import { ProfileHead } from '../components/settings/ProfileHead';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { useProfileSettings } from '../components/settings/useProfileSettings';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const { language, theme, country, dailyGoal, reminderTime } =
    useProfileSettings();
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <ProfileHead />
      <SettingsGroup
        caption={t('settings.general')}
        settings={[language, theme, country]}
      />
      <SettingsGroup
        caption={t('settings.reflection')}
        settings={[reminderTime, dailyGoal]}
      />
    </Screen>
  );
};
