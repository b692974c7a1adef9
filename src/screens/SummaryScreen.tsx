import { useTranslation } from 'react-i18next';
import { EntryEditor } from '../components/entry/EntryEditor';
import { NightHeader } from '../components/entry/NightHeader';
import { DiscardSessionButton } from '../components/reflection/DiscardSessionButton';
import { useLastPresent } from '../hooks/useLastPresent';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useAppSelector } from '../hooks/useStore';
import { useSummaryDraft } from '../hooks/useSummaryDraft';

export const SummaryScreen = () => {
  const { t } = useTranslation();
  const session = useAppSelector(state => state.reflection.session);
  const tonight = useAppSelector(state => state.device.tonight);
  const draft = useLastPresent(useSummaryDraft());
  useLeaveWhen(!session);

  if (!draft) {
    return null;
  }
  return (
    <EntryEditor
      draft={draft}
      header={
        <NightHeader
          night={draft.localDate}
          title={
            draft.localDate === tonight ? t('entry.summaryTitle') : undefined
          }
        >
          {session && <DiscardSessionButton session={session} />}
        </NightHeader>
      }
    />
  );
};
