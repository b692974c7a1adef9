import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { isNewByHand } from '../../store/drafts/rules';
import { type Draft, draftDropped } from '../../store/drafts/slice';
import {
  closeDraft,
  selectHasUnsavedChanges,
} from '../../store/drafts/unsaved';
import { ConfirmDialog, IconButton, showToast } from '../common';
import { DraftNightSheet } from './DraftNightSheet';
import { EntryEditor } from './EntryEditor';
import { NightHeader } from './NightHeader';

/** The editor outside a session. Going back keeps the changes for later; only Discard drops them. */
export const DraftEditor = ({ draft }: { draft: Draft }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [panel, setPanel] = useState<'discard' | 'night' | null>(null);
  const hasChanges = useAppSelector(state =>
    selectHasUnsavedChanges(state, draft.id),
  );
  const canChangeNight =
    isNewByHand(draft) && Object.keys(draft.joinedVersionIds).length === 0;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (dispatch(closeDraft(draft.id)) === 'kept') {
          showToast(t('entry.keptUnsaved'));
        }
      }),
    [dispatch, draft.id, navigation, t],
  );

  const closePanel = () => setPanel(null);
  const handleDiscard = () => dispatch(draftDropped(draft.id));

  return (
    <EntryEditor
      draft={draft}
      header={
        <NightHeader
          night={draft.localDate}
          showsNightName
          onChangeNight={canChangeNight ? () => setPanel('night') : undefined}
        >
          <IconButton
            icon="close"
            label={t('entry.discardChanges')}
            onPress={hasChanges ? () => setPanel('discard') : handleDiscard}
          />
        </NightHeader>
      }
    >
      {panel === 'night' && (
        <DraftNightSheet draft={draft} onClose={closePanel} />
      )}
      {panel === 'discard' && (
        <ConfirmDialog
          title={t('entry.discardTitle')}
          consequence={t('entry.discardText')}
          confirmLabel={t('common.discard')}
          onConfirm={handleDiscard}
          onClose={closePanel}
        />
      )}
    </EntryEditor>
  );
};
