import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../common';
import { SettingsGroup } from './SettingsGroup';

export const PrivacySettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lock } = useServices();
  const { profile, changeProfile } = useProfile();
  const { run, hasFailed } = useTask();

  // Passing the check before turning the lock on proves that the owner can get back in.
  const toggleLock = async () => {
    const canCheck = await lock.isAvailable();
    if (!canCheck && !profile.appLock) {
      throw new Error('The phone has no screen lock');
    }
    if (
      !canCheck ||
      (await lock.verifyOwner({
        title: t('lock.name'),
        cancel: t('common.cancel'),
      }))
    ) {
      changeProfile({ appLock: !profile.appLock });
    }
  };

  return (
    <SettingsGroup
      caption={t('settings.privacy')}
      settings={[
        {
          icon: 'lock-outline',
          title: t('lock.name'),
          detail: t('lock.text'),
          isOn: profile.appLock,
          onPress: () => run(toggleLock),
        },
        {
          icon: 'tray-arrow-up',
          tone: 'teal',
          title: t('backup.title'),
          onPress: () => navigation.navigate('Export'),
        },
        {
          icon: 'information-outline',
          tone: 'secondary',
          title: t('about.title'),
          onPress: () => navigation.navigate('About'),
        },
      ]}
    >
      {hasFailed && <Notice variant="error" text={t('lock.unavailable')} />}
    </SettingsGroup>
  );
};
