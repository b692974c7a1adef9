import { cleanText, findTextProblem, LIMITS, THEMES } from '@muhasabah/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  Button,
  ChoiceCard,
  ChoiceGroup,
  Notice,
  Screen,
  SkyBanner,
} from '../components/common';
import { NameField } from '../components/settings/NameField';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { useProfileSettings } from '../components/settings/useProfileSettings';
import { THEME_ICONS } from '../constants/icons';
import { useProfile } from '../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { requestNotificationPermission } from '../store/reminders';

export const OnboardingScreen = ({ navigation }: ScreenProps<'Onboarding'>) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const { language, country, reminderTime } = useProfileSettings();
  const dispatch = useAppDispatch();
  const nameInput = useRef<TextInput>(null);
  const hasDiary = useAppSelector(
    ({ account, diary }) => account.token !== null || diary.keys.length > 0,
  );
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? profile.displayName;
  const [isSubmitted, setSubmitted] = useState(false);

  const handleBegin = () => {
    setSubmitted(true);
    if (findTextProblem(name, LIMITS.nameLength)) {
      nameInput.current?.focus();
      return;
    }
    changeProfile({ displayName: cleanText(name), profileComplete: true });
    dispatch(requestNotificationPermission());
  };

  return (
    <Screen
      footer={<Button label={t('profile.begin')} onPress={handleBegin} />}
    >
      <SkyBanner title={t('common.appName')} text={t('profile.tagline')} />
      {hasDiary ? (
        <Notice
          icon="check-circle-outline"
          text={t('account.existing.ready')}
        />
      ) : (
        <Button
          variant="text"
          size="small"
          label={t('account.existing.title')}
          onPress={() => navigation.navigate('ExistingDiary')}
        />
      )}
      <NameField
        ref={nameInput}
        value={name}
        isSubmitted={isSubmitted}
        onChangeText={setTypedName}
      />
      <SettingsGroup settings={[language, country, reminderTime]} />
      <ChoiceGroup label={t('profile.theme')}>
        {THEMES.map(theme => (
          <ChoiceCard
            key={theme}
            icon={THEME_ICONS[theme]}
            title={t(`profile.themes.${theme}`)}
            checked={theme === profile.theme}
            onPress={() => changeProfile({ theme })}
          />
        ))}
      </ChoiceGroup>
    </Screen>
  );
};
