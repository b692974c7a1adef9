import type {
  DeedCategory,
  FoundDeed,
  Practice,
  ThemeChoice,
} from '@muhasabah/core';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Tone } from './theme';

export type IconName = MaterialDesignIconsIconName;

export const DEED_ICONS: Record<DeedCategory, { icon: IconName; tone: Tone }> =
  {
    salah: { icon: 'mosque', tone: 'brand' },
    quran: { icon: 'book-open-variant', tone: 'teal' },
    dhikr: { icon: 'dots-circle', tone: 'violet' },
    sadaqah: { icon: 'hand-coin', tone: 'gold' },
    kindness: { icon: 'hand-heart', tone: 'rose' },
    other: { icon: 'sprout', tone: 'success' },
  };

const PRACTICE_ICONS: Partial<Record<Practice, IconName>> = {
  witr: 'star-crescent',
  tahajjud: 'weather-night',
  duha: 'weather-sunny',
  fast: 'weather-sunset-down',
  makeUpFast: 'calendar-refresh',
};

export const getDeedIcon = ({ category, practice }: FoundDeed) => {
  const { icon, tone } = DEED_ICONS[category];
  return { icon: (practice && PRACTICE_ICONS[practice]) ?? icon, tone };
};

export const THEME_ICONS: Record<ThemeChoice, IconName> = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

/** Icons that point along the line, and so flip in Arabic. */
export const MIRRORED_ICONS: readonly IconName[] = [
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'login',
  'logout',
  'send',
  'undo',
];
