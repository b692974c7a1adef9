import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import type { StoredEntry } from '../../store/diary/storedEntry';
import {
  deleteEntry,
  restoreTrashItem,
  TRASH_DAYS,
} from '../../store/trash/thunks';
import { ConfirmDialog, showToast } from '../common';

interface DeleteEntryDialogProps {
  entry: StoredEntry;
  onClose: () => void;
}

export const DeleteEntryDialog = ({
  entry,
  onClose,
}: DeleteEntryDialogProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tonight = useAppSelector(state => state.device.tonight);
  const endsTonight = entry.localDate === tonight && entry.sessionId !== null;
  const consequences = [
    t('trash.deleteText', { days: TRASH_DAYS }),
    entry.ownerId && t('trash.deleteSynced'),
    endsTonight && t('entry.deleteTonight'),
  ];

  const handleConfirm = async () => {
    const trashId = await dispatch(deleteEntry(getEntryKey(entry)));
    showToast(t('entry.deleted'), {
      label: t('common.undo'),
      onPress: () => dispatch(restoreTrashItem(trashId)),
    });
  };

  return (
    <ConfirmDialog
      title={t('entry.deleteTitle')}
      consequence={consequences.filter(Boolean).join(' ')}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};
