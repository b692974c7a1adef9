import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common';

interface DiscardChangesDialogProps {
  onConfirm: () => void;
  onClose: () => void;
}

export const DiscardChangesDialog = (props: DiscardChangesDialogProps) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('entry.discardTitle')}
      consequence={t('entry.discardText')}
      confirmLabel={t('common.discard')}
    />
  );
};
