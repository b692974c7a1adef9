import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { differsFrom, isBlank } from '../../store/drafts/rules';
import { type Draft, draftDropped } from '../../store/drafts/slice';
import { ConfirmDialog, IconButton } from '../common';
import { EntryEditor } from './EntryEditor';
import { NightHeader } from './NightHeader';

interface DraftEditorProps {
  draft: Draft;
  saved?: StoredEntry;
}

/** The editor outside a session. Going back keeps the changes for later; only Discard drops them. */
export const DraftEditor = ({ draft, saved }: DraftEditorProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const hasChanges = saved
    ? differsFrom(draft, saved)
    : !isBlank(draft) || draft.intention !== '';

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!hasChanges) {
          dispatch(draftDropped(draft.id));
        }
      }),
    [dispatch, draft.id, hasChanges, navigation],
  );

  const handleDiscard = () => dispatch(draftDropped(draft.id));

  return (
    <EntryEditor
      draft={draft}
      header={
        <NightHeader night={draft.localDate}>
          <IconButton
            icon="close"
            label={t('entry.discardChanges')}
            onPress={hasChanges ? () => setAsking(true) : handleDiscard}
          />
        </NightHeader>
      }
    >
      {isAsking && (
        <ConfirmDialog
          title={t('entry.discardTitle')}
          consequence={t('entry.discardText')}
          confirmLabel={t('common.discard')}
          onConfirm={handleDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </EntryEditor>
  );
};
