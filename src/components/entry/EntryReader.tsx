import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { draftOf } from '../../store/drafts/rules';
import { draftOpened } from '../../store/drafts/slice';
import { Card, IconButton, Row, Screen, UserText } from '../common';
import { DeedsCard } from './DeedsCard';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { NightHeader } from './NightHeader';
import { VerseCard } from './VerseCard';

export const EntryReader = ({ entry }: { entry: StoredEntry }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Screen
      header={
        <NightHeader night={entry.localDate} isDeviceCopy={entry.deviceCopy}>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => dispatch(draftOpened(draftOf(entry)))}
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
      <VerseCard verse={{ surah: entry.verseSurah, ayah: entry.verseAyah }} />
      {entry.deeds.length > 0 && <DeedsCard deeds={entry.deeds} />}
      {!!entry.intention && (
        <Card variant="rows">
          <Row
            icon="weather-sunset-up"
            tone="gold"
            title={t('entry.intention')}
            detail={<UserText text={entry.intention} tone="secondary" />}
          />
        </Card>
      )}
      {isDeleting && (
        <DeleteEntryDialog entry={entry} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
};
