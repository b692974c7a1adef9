import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { deleteEntry } from '../../store/trash/thunks';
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

  const handleConfirm = async () => {
    await dispatch(deleteEntry(getEntryKey(entry)));
    showToast(t('entry.deleted'));
  };

  return (
    <ConfirmDialog
      title={t('entry.deleteTitle')}
      consequence={
        endsTonight
          ? `${t('entry.deleteText')} ${t('entry.deleteTonight')}`
          : t('entry.deleteText')
      }
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};
