import {
  cleanText,
  findTextProblem,
  LANGUAGES,
  LIMITS,
  parseWholeNumber,
  THEMES,
} from '@muhasabah/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_ICONS } from '../../constants/icons';
import { useAppearance } from '../../context/AppearanceContext';
import { useProfile } from '../../hooks/useProfile';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { Button, ChoiceSheet, Field, Sheet, type SheetHandle } from '../common';
import { NameField } from './NameField';
import type { PanelProps } from './SettingsGroup';

export const LanguageSheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  return (
    <ChoiceSheet
      title={t('profile.language')}
      choices={LANGUAGES.map(value => ({
        value,
        title: LANGUAGE_NAMES[value],
      }))}
      chosen={profile.language}
      onChoose={language => changeProfile({ language })}
      onClose={onClose}
    />
  );
};

export const ThemeSheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  return (
    <ChoiceSheet
      title={t('profile.theme')}
      choices={THEMES.map(value => ({
        value,
        icon: THEME_ICONS[value],
        title: t(`profile.themes.${value}`),
      }))}
      chosen={profile.theme}
      onChoose={theme => changeProfile({ theme })}
      onClose={onClose}
    />
  );
};

export const NameSheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const [name, setName] = useState(profile.displayName);
  const sheet = useRef<SheetHandle>(null);

  const handleSave = () => {
    if (!findTextProblem(name, LIMITS.nameLength)) {
      changeProfile({ displayName: cleanText(name) });
      sheet.current?.close();
    }
  };

  return (
    <Sheet ref={sheet} title={t('profile.name')} onClose={onClose}>
      <NameField
        isSubmitted
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
      <Button label={t('common.save')} onPress={handleSave} />
    </Sheet>
  );
};

export const GoalSheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const { profile, changeProfile } = useProfile();
  const [typed, setTyped] = useState(format.digits(profile.dailyGoal));
  const sheet = useRef<SheetHandle>(null);
  const { minDailyGoal: min, maxDailyGoal: max } = LIMITS;
  const dailyGoal = parseWholeNumber(typed, min, max);

  const handleSave = () => {
    if (dailyGoal) {
      changeProfile({ dailyGoal });
      sheet.current?.close();
    }
  };

  return (
    <Sheet ref={sheet} title={t('profile.dailyGoal')} onClose={onClose}>
      <Field
        label={t('entry.deedPoints')}
        inputMode="numeric"
        value={typed}
        error={!dailyGoal && t('common.numberRange', { min, max })}
        onChangeText={setTyped}
        onSubmitEditing={handleSave}
      />
      <Button label={t('common.save')} onPress={handleSave} />
    </Sheet>
  );
};
