import { getVerse } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { toDraft } from '../../store/drafts/rules';
import { draftOpened } from '../../store/drafts/slice';
import { Card, IconButton, Screen, UserText } from '../common';
import { ReportButton } from '../reflection/ReportButton';
import { DeedsCard } from './DeedsCard';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { IntentionCard } from './IntentionCard';
import { NightHeader } from './NightHeader';
import { OtherVersionCard } from './OtherVersionCard';
import { VerseCard } from './VerseCard';

export const EntryReader = ({ entry }: { entry: StoredEntry }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDeleting, setDeleting] = useState(false);
  const verse = getVerse(entry);
  return (
    <Screen
      header={
        <NightHeader night={entry.localDate} isDeviceCopy={entry.deviceCopy}>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => dispatch(draftOpened(toDraft(entry)))}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => setDeleting(true)}
          />
        </NightHeader>
      }
    >
      {!!entry.body && (
        <Card>
          <UserText selectable text={entry.body} />
        </Card>
      )}
      {entry.otherVersions.map(version => (
        <OtherVersionCard key={version.id} entry={entry} version={version} />
      ))}
      {verse && <VerseCard verse={verse} />}
      {entry.deeds.length > 0 && <DeedsCard deeds={entry.deeds} />}
      <IntentionCard title={t('entry.intention')} intention={entry.intention} />
      {entry.sessionId !== null && !!entry.body && (
        <ReportButton variant="entry" text={entry.body} />
      )}
      {isDeleting && (
        <DeleteEntryDialog entry={entry} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
};
