import { type FoundDeed, getTotalPoints } from '@muhasabah/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { DraftDeed } from '../../store/drafts/slice';
import { findStandardName } from '../../utils/standardDeeds';
import { UserText } from '../common';
import { AddedPoints } from './Points';
import { PrayerDots } from './PrayerDots';
import { Section } from './Section';

interface PrayersItemProps {
  prayers: DraftDeed[];
  action?: ReactNode;
  onToggle?: (prayer: FoundDeed) => void;
}

/** The five daily prayers as one item of the deed list. */
export const PrayersItem = ({
  prayers,
  action,
  onToggle,
}: PrayersItemProps) => {
  const { t } = useTranslation();

  const getNote = (prayer: DraftDeed) => {
    if (prayer.quote) {
      return t('entry.quote', { text: prayer.quote });
    }
    const isOnlyLabel = findStandardName({ ...prayer, practice: null });
    return isOnlyLabel ? [] : prayer.description;
  };
  const notes = [...new Set(prayers.flatMap(getNote))];

  return (
    <View role="listitem" style={styles.item}>
      <Section
        title={t('entry.prayers')}
        end={
          <>
            {action}
            {prayers.length > 0 && (
              <AddedPoints points={getTotalPoints(prayers)} />
            )}
          </>
        }
      >
        <PrayerDots prayers={prayers} onToggle={onToggle} />
        {notes.length > 0 && (
          <UserText
            text={notes.join(t('entry.listSeparator'))}
            size="caption"
            tone="secondary"
          />
        )}
      </Section>
    </View>
  );
};

const styles = StyleSheet.create({ item: { paddingBottom: SPACE.sm } });
