import { DAILY_PRAYERS } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { hasDeed, toggleDeeds } from '../../store/drafts/deeds';
import { createStandardDeed } from '../../utils/standardDeeds';
import type { DraftPartProps } from './DraftPart';
import { SectionAction } from './Section';

export const AllPrayersCheckbox = ({ draft, onChange }: DraftPartProps) => {
  const { t } = useTranslation();
  const { language } = useAppearance();
  const prayers = DAILY_PRAYERS.map(name => createStandardDeed(name, language));
  const isChecked = prayers.every(prayer => hasDeed(draft, prayer));
  return (
    <SectionAction
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? 'check-circle' : 'circle-outline'}
      label={t('entry.allFive')}
      onPress={() => onChange(toggleDeeds(draft, prayers))}
    />
  );
};
