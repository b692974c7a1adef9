import { DAILY_PRAYERS, type FoundDeed } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeedIcon } from '../../constants/icons';
import { useAppearance } from '../../context/AppearanceContext';
import { useOfferedDeeds } from '../../hooks/useOfferedDeeds';
import { hasDeed, toggleDeeds } from '../../store/drafts/deeds';
import {
  createStandardDeed,
  getDeedKey,
  getDistinctDeeds,
} from '../../utils/standardDeeds';
import { Chip, ChipGroup } from '../common';
import { AllPrayersCheckbox } from './AllPrayersCheckbox';
import { chipRowStyles } from './chipRowStyles';
import { DeedsEditor } from './DeedsEditor';
import { DeedSheet } from './DeedSheet';
import type { DraftPartProps } from './DraftPart';
import { Section, SectionAction } from './Section';

/** The deeds of a hand-written entry, as one chip each or as a list to correct. */
export const QuickDeeds = (props: DraftPartProps) => {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  const { language } = useAppearance();
  const { standardDeeds, recentDeeds } = useOfferedDeeds(draft.localDate);
  const [isAdding, setAdding] = useState(false);
  const [showsList, setShowsList] = useState(false);

  if (showsList) {
    return (
      <Section
        title={t('entry.goodDeeds')}
        end={
          <SectionAction
            icon="check"
            label={t('common.done')}
            onPress={() => setShowsList(false)}
          />
        }
      >
        <DeedsEditor {...props} />
      </Section>
    );
  }

  const prayers = DAILY_PRAYERS.map(name => createStandardDeed(name, language));
  const otherDeeds = getDistinctDeeds([
    ...prayers,
    ...standardDeeds,
    ...recentDeeds,
    ...draft.deeds,
  ]).slice(prayers.length);

  const getCheckboxProps = (deed: FoundDeed) => ({
    role: 'checkbox' as const,
    label: deed.description,
    checked: hasDeed(draft, deed),
    onPress: () => onChange(toggleDeeds(draft, [deed])),
  });

  return (
    <>
      <Section
        title={t('entry.prayers')}
        end={<AllPrayersCheckbox {...props} />}
      >
        <ChipGroup style={chipRowStyles.group}>
          {prayers.map(prayer => (
            <Chip
              key={prayer.practice}
              {...getCheckboxProps(prayer)}
              style={chipRowStyles.chip}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section
        title={t('entry.otherDeeds')}
        end={
          <SectionAction
            icon="format-list-bulleted"
            label={t('entry.showList')}
            onPress={() => setShowsList(true)}
          />
        }
      >
        <ChipGroup style={chipRowStyles.group}>
          {otherDeeds.map(deed => (
            <Chip
              key={getDeedKey(deed)}
              {...getCheckboxProps(deed)}
              {...getDeedIcon(deed)}
              style={chipRowStyles.wideChip}
            />
          ))}
          <Chip
            icon="plus"
            tone="brand"
            label={t('entry.addDeed')}
            onPress={() => setAdding(true)}
            style={chipRowStyles.wideChip}
          />
        </ChipGroup>
      </Section>
      {isAdding && <DeedSheet {...props} onClose={() => setAdding(false)} />}
    </>
  );
};
