import { useTranslation } from 'react-i18next';
import { THEME_ICONS } from '../../constants/icons';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { getCountryName } from '../../i18n/countries';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { CountrySheet } from './CountrySheet';
import { GoalSheet, LanguageSheet, ThemeSheet } from './profileSheets';
import type { PanelProps, Setting } from './SettingsGroup';

const ReminderTimePicker = ({ onClose }: PanelProps) => {
  const { TimePicker } = useServices();
  const { profile, changeProfile } = useProfile();
  const handlePick = (reminderTime: string) => {
    onClose();
    changeProfile({ reminderTime });
  };
  return (
    <TimePicker
      time={profile.reminderTime}
      onPick={handlePick}
      onClose={onClose}
    />
  );
};

/** The profile's rows, for Onboarding and Settings to choose from. */
export const useProfileSettings = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const { profile } = useProfile();
  return {
    language: {
      icon: 'translate',
      title: t('profile.language'),
      detail: LANGUAGE_NAMES[profile.language],
      Panel: LanguageSheet,
    },
    theme: {
      icon: THEME_ICONS[profile.theme],
      tone: 'violet',
      title: t('profile.theme'),
      detail: t(`profile.themes.${profile.theme}`),
      Panel: ThemeSheet,
    },
    country: {
      icon: 'earth',
      tone: 'teal',
      title: t('profile.country'),
      detail: getCountryName(profile.countryCode, profile.language),
      Panel: CountrySheet,
    },
    reminderTime: {
      icon: 'clock-outline',
      tone: 'gold',
      title: t('profile.reminderTime'),
      detail: format.time(profile.reminderTime),
      Panel: ReminderTimePicker,
    },
    dailyGoal: {
      icon: 'bullseye',
      title: t('profile.dailyGoal'),
      detail: t('common.points', { count: profile.dailyGoal }),
      Panel: GoalSheet,
    },
  } satisfies Record<string, Setting>;
};
