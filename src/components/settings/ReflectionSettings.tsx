import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  requestNotificationPermission,
  selectIsReminderBlocked,
} from '../../store/reminders';
import { ChoiceSheet } from '../common';
import { ObservanceSettings } from './ObservanceSettings';
import { type PanelProps, type Setting, SettingsGroup } from './SettingsGroup';
import { useProfileSettings } from './useProfileSettings';

const ADDRESS_FORMS = [null, 'feminine', 'masculine'] as const;

const AddressSheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  return (
    <ChoiceSheet
      title={t('settings.address')}
      choices={ADDRESS_FORMS.map(value => ({
        value,
        title: t(`settings.addressForms.${value ?? 'none'}`),
      }))}
      chosen={profile.addressForm}
      onChoose={addressForm => changeProfile({ addressForm })}
      onClose={onClose}
    />
  );
};

const useReminderSwitch = (): Setting => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const { profile, changeProfile } = useProfile();
  const isBlocked = useAppSelector(selectIsReminderBlocked);

  const handleToggle = () => {
    changeProfile({ reminderEnabled: !profile.reminderEnabled });
    if (!profile.reminderEnabled) {
      dispatch(requestNotificationPermission());
    }
  };

  return {
    icon: isBlocked ? 'bell-off-outline' : 'bell-outline',
    tone: 'rose',
    title: t('reminder.name'),
    detail: isBlocked && t('reminder.denied'),
    isOn: profile.reminderEnabled && !isBlocked,
    onPress: isBlocked ? () => reminders.openSystemSettings() : handleToggle,
  };
};

export const ReflectionSettings = () => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const { reminderTime, dailyGoal } = useProfileSettings();
  const { reminders } = useServices();
  const mayBeLate = useAppSelector(
    ({ device }) => device.mayNotify && !device.mayNotifyOnTime,
  );
  return (
    <>
      <SettingsGroup
        caption={t('settings.reflection')}
        settings={[
          useReminderSwitch(),
          profile.reminderEnabled && reminderTime,
          profile.reminderEnabled &&
            mayBeLate && {
              icon: 'alarm',
              tone: 'gold',
              title: t('reminder.exact'),
              detail: t('reminder.exactText'),
              onPress: () => reminders.exactTiming?.openSystemSettings(),
            },
          profile.language === 'ar' && {
            icon: 'account-voice',
            tone: 'teal',
            title: t('settings.address'),
            detail: t(`settings.addressForms.${profile.addressForm ?? 'none'}`),
            Panel: AddressSheet,
          },
          {
            icon: 'eye-off-outline',
            tone: 'violet',
            title: t('settings.quiet'),
            detail: t('settings.quietText'),
            isOn: profile.quietMode,
            onPress: () => changeProfile({ quietMode: !profile.quietMode }),
          },
          !profile.quietMode && dailyGoal,
        ]}
      />
      <ObservanceSettings />
    </>
  );
};
