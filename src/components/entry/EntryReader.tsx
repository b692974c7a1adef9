import { getVerse } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNightName } from '../../hooks/useNightName';
import { useAppDispatch } from '../../hooks/useStore';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { toDraft } from '../../store/drafts/rules';
import { draftOpened } from '../../store/drafts/slice';
import {
  Card,
  IconButton,
  MenuButton,
  type MenuItem,
  Screen,
  Text,
  UserText,
} from '../common';
import { ReportDialog } from '../reflection/ReportDialog';
import { DeedsCard } from './DeedsCard';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { IntentionCard } from './IntentionCard';
import { JoinNotice } from './JoinNotice';
import { NightHeader } from './NightHeader';
import { OtherVersionCard } from './OtherVersionCard';
import { ReaderBar } from './ReaderBar';
import { ShareableVerse } from './ShareableVerse';

interface EntryReaderProps {
  entry: StoredEntry;
}

const EntryMenu = ({ entry }: EntryReaderProps) => {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'report' | 'delete' | null>(null);
  const handleClose = () => setDialog(null);
  const reportItem: MenuItem = {
    icon: 'flag-outline',
    title: t('chat.reportEntry'),
    onPress: () => setDialog('report'),
  };
  const deleteItem: MenuItem = {
    icon: 'trash-can-outline',
    tone: 'danger',
    title: t('common.delete'),
    onPress: () => setDialog('delete'),
  };
  const isReportable = entry.sessionId !== null && !!entry.body;
  return (
    <>
      <MenuButton
        items={isReportable ? [reportItem, deleteItem] : [deleteItem]}
      />
      {dialog === 'report' && (
        <ReportDialog text={entry.body} onClose={handleClose} />
      )}
      {dialog === 'delete' && (
        <DeleteEntryDialog entry={entry} onClose={handleClose} />
      )}
    </>
  );
};

export const EntryReader = ({ entry }: EntryReaderProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nightTitle = useNightName(entry.localDate).title;
  const verse = getVerse(entry);
  return (
    <Screen
      // The previous or next entry opens at its top.
      key={entry.id}
      header={
        <NightHeader night={entry.localDate} isDeviceCopy={entry.deviceCopy}>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => dispatch(draftOpened(toDraft(entry)))}
          />
          <EntryMenu entry={entry} />
        </NightHeader>
      }
      footer={<ReaderBar entry={entry} />}
    >
      {nightTitle && (
        <Text size="detail" weight="bold" tone="gold" centered>
          {nightTitle}
        </Text>
      )}
      {!!entry.body && (
        <Card>
          <UserText selectable text={entry.body} />
        </Card>
      )}
      {entry.otherVersions.map(version => (
        <OtherVersionCard key={version.id} entry={entry} version={version} />
      ))}
      {!entry.imported && <JoinNotice night={entry.localDate} />}
      {verse && <ShareableVerse verse={verse} />}
      {entry.deeds.length > 0 && <DeedsCard deeds={entry.deeds} />}
      <IntentionCard title={t('entry.intention')} intention={entry.intention} />
    </Screen>
  );
};
