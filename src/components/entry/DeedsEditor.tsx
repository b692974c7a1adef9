import type { Deed } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { toggleDeeds } from '../../store/drafts/deeds';
import { getKeptDeeds } from '../../store/drafts/rules';
import { getDailyPrayers } from '../../utils/standardDeeds';
import { Button, Card, IconButton, Text } from '../common';
import { AllPrayersCheckbox } from './AllPrayersCheckbox';
import { DeedRow } from './DeedRow';
import { DeedSheet } from './DeedSheet';
import { DeedsTotal } from './DeedsTotal';
import type { DraftPartProps } from './DraftPart';
import { PrayersItem } from './PrayersItem';

export const DeedsEditor = (props: DraftPartProps) => {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ deed?: Deed } | null>(null);
  const { deeds, removedDeedIds } = draft;
  const keptDeeds = getKeptDeeds(draft);
  const prayers = getDailyPrayers(deeds);

  const renderRow = (deed: Deed) => {
    const isRemoved = removedDeedIds.includes(deed.id);
    const toggledIds = isRemoved
      ? removedDeedIds.filter(id => id !== deed.id)
      : [...removedDeedIds, deed.id];
    return (
      <DeedRow
        key={deed.id}
        deed={deed}
        isRemoved={isRemoved}
        onPress={isRemoved ? undefined : () => setSheet({ deed })}
      >
        <IconButton
          icon={isRemoved ? 'undo' : 'close'}
          tone={isRemoved ? 'brand' : 'secondary'}
          size={isRemoved ? 'large' : 'small'}
          label={t(isRemoved ? 'entry.restoreDeed' : 'entry.removeDeed', {
            deed: deed.description,
          })}
          onPress={() => onChange({ removedDeedIds: toggledIds })}
        />
      </DeedRow>
    );
  };

  return (
    <Card>
      {draft.sessionId !== null && deeds.length === 0 && (
        <Text tone="secondary">{t('entry.noDeeds')}</Text>
      )}
      <View role="list">
        <PrayersItem
          prayers={prayers.filter(prayer => keptDeeds.includes(prayer))}
          action={<AllPrayersCheckbox {...props} />}
          onToggle={prayer => onChange(toggleDeeds(draft, [prayer]))}
        />
        {deeds.filter(deed => !prayers.includes(deed)).map(renderRow)}
      </View>
      <DeedsTotal
        deeds={keptDeeds}
        action={
          <Button
            variant="text"
            size="small"
            icon="plus"
            label={t('entry.addDeed')}
            onPress={() => setSheet({})}
            style={styles.add}
          />
        }
      />
      {sheet && (
        <DeedSheet
          {...props}
          deed={sheet.deed}
          showsSuggestions={!sheet.deed}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  add: { flexShrink: 1, marginStart: -SPACE.sm },
});
