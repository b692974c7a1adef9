import { type Deed, type FoundDeed, LIMITS } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { getKeptDeeds } from '../../store/drafts/rules';
import type { Draft } from '../../store/drafts/slice';
import { Button, IconButton, Notice, Text } from '../common';
import { DeedRow } from './DeedRow';
import { DeedsCard } from './DeedsCard';
import { DeedSheet } from './DeedSheet';

export interface DraftPartProps {
  draft: Draft;
  onChange: (change: Partial<Draft>) => void;
}

export const DeedsEditor = ({ draft, onChange }: DraftPartProps) => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ deed?: Deed } | null>(null);
  const { deeds, removedDeedIds } = draft;
  const kept = getKeptDeeds(draft);

  const handleDone = (edited: FoundDeed) =>
    onChange({
      deeds: sheet?.deed
        ? deeds.map(deed =>
            deed.id === sheet.deed?.id ? { ...deed, ...edited } : deed,
          )
        : [...deeds, { id: newId(), ...edited }],
    });

  const rows = deeds.map(deed => {
    const isRemoved = removedDeedIds.includes(deed.id);
    const toggled = isRemoved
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
          label={t(isRemoved ? 'entry.restoreDeed' : 'entry.removeDeed', {
            deed: deed.description,
          })}
          onPress={() => onChange({ removedDeedIds: toggled })}
        />
      </DeedRow>
    );
  });

  return (
    <DeedsCard deeds={kept} rows={rows}>
      {draft.sessionId !== null && deeds.length === 0 && (
        <Text tone="secondary">{t('entry.noDeeds')}</Text>
      )}
      {kept.length < LIMITS.deeds ? (
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('entry.addDeed')}
          onPress={() => setSheet({})}
        />
      ) : (
        <Notice text={t('entry.tooManyDeeds', { limit: LIMITS.deeds })} />
      )}
      {sheet && (
        <DeedSheet
          deed={sheet.deed}
          onDone={handleDone}
          onClose={() => setSheet(null)}
        />
      )}
    </DeedsCard>
  );
};
