import { cleanText, LIMITS, textProblem, THEMES } from '@muhasabah/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  Button,
  ChoiceCard,
  ChoiceGroup,
  Screen,
  SkyBanner,
} from '../components/common';
import { NameField } from '../components/settings/NameField';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { useProfileSettings } from '../components/settings/useProfileSettings';
import { THEME_ICONS } from '../constants/icons';
import { useProfile } from '../hooks/useProfile';
import { useAppDispatch } from '../hooks/useStore';
import { askForNotifications } from '../store/reminders';

export const OnboardingScreen = () => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const { language, country, reminderTime } = useProfileSettings();
  const dispatch = useAppDispatch();
  const nameInput = useRef<TextInput>(null);
  const [name, setName] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);

  const handleBegin = () => {
    setSubmitted(true);
    if (textProblem(name, LIMITS.nameLength)) {
      nameInput.current?.focus();
      return;
    }
    changeProfile({ displayName: cleanText(name), profileComplete: true });
    dispatch(askForNotifications());
  };

  return (
    <Screen
      footer={<Button label={t('profile.begin')} onPress={handleBegin} />}
    >
      <SkyBanner title={t('common.appName')} text={t('profile.tagline')} />
      <NameField
        ref={nameInput}
        value={name}
        isSubmitted={isSubmitted}
        onChangeText={setName}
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
