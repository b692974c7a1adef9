import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../components/common';
import { DraftEditor } from '../components/entry/DraftEditor';
import { EntryReader } from '../components/entry/EntryReader';
import { NightHeader } from '../components/entry/NightHeader';
import { useEntries } from '../hooks/useEntries';
import { useLastPresent } from '../hooks/useLastPresent';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { getKeyDate, getKeyId, hasKey } from '../store/diary/keys';
import { isNewByHand } from '../store/drafts/rules';

export const EntryScreen = ({ route }: ScreenProps<'Entry'>) => {
  const { t } = useTranslation();
  const { entryKey } = route.params;
  const draft = useAppSelector(state => state.drafts[getKeyId(entryKey)]);
  const { entries, isLoading, unreadable } = useEntries(keys =>
    hasKey(keys, entryKey) ? [entryKey] : [],
  );
  const [entry] = entries;
  const isUnreadable = unreadable.length > 0;
  // A new entry has no reader to return to: saving or discarding it closes the screen.
  const lastDraft = useLastPresent(draft);
  const newDraft = lastDraft && isNewByHand(lastDraft) ? lastDraft : undefined;
  const hasEntry = !!entry || isLoading || isUnreadable;
  useLeaveWhen(!draft && (!!newDraft || !hasEntry));

  const shownDraft = draft ?? newDraft;
  if (shownDraft) {
    return <DraftEditor draft={shownDraft} />;
  }
  if (entry) {
    return <EntryReader entry={entry} />;
  }
  return (
    <Screen header={<NightHeader night={getKeyDate(entryKey)} />}>
      {isLoading && <Loading />}
      {isUnreadable && (
        <EmptyState
          icon="book-alert-outline"
          text={t('diary.unreadable', { count: 1 })}
        />
      )}
    </Screen>
  );
};
