import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../components/common';
import { EntryEditor } from '../components/entry/EntryEditor';
import { NightHeader } from '../components/entry/NightHeader';
import { DiscardSessionDialog } from '../components/reflection/DiscardSessionDialog';
import { ReportDialog } from '../components/reflection/ReportDialog';
import { useLastPresent } from '../hooks/useLastPresent';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useAppSelector } from '../hooks/useStore';
import { useSummaryDraft } from '../hooks/useSummaryDraft';

export const SummaryScreen = () => {
  const { t } = useTranslation();
  const session = useAppSelector(state => state.reflection.session);
  const tonight = useAppSelector(state => state.device.tonight);
  const draft = useLastPresent(useSummaryDraft());
  const [dialog, setDialog] = useState<'report' | 'discard' | null>(null);
  useLeaveWhen(!session);

  if (!draft) {
    return null;
  }
  const closeDialog = () => setDialog(null);
  const aiText = draft.showsReplies ? draft.hiddenBody! : draft.body;
  const reportItem = {
    icon: 'flag-outline',
    title: t('chat.reportEntry'),
    onPress: () => setDialog('report'),
  } as const;
  const discardItem = {
    icon: 'trash-can-outline',
    tone: 'danger',
    title: t('chat.discard'),
    onPress: () => setDialog('discard'),
  } as const;

  return (
    <EntryEditor
      draft={draft}
      header={
        <NightHeader
          night={draft.localDate}
          showsNightName
          title={
            draft.localDate === tonight ? t('entry.summaryTitle') : undefined
          }
        >
          <MenuButton
            items={aiText.trim() ? [reportItem, discardItem] : [discardItem]}
          />
        </NightHeader>
      }
    >
      {dialog === 'report' && (
        <ReportDialog text={aiText} onClose={closeDialog} />
      )}
      {dialog === 'discard' && session && (
        <DiscardSessionDialog session={session} onClose={closeDialog} />
      )}
    </EntryEditor>
  );
};
