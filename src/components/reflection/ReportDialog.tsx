import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { reportText } from '../../store/reflection/report';
import { ConfirmDialog, showToast } from '../common';

interface ReportDialogProps {
  text: string;
  onClose: () => void;
}

/** Shows exactly what would be sent, and sends it only once the user confirms. */
export const ReportDialog = ({ text, onClose }: ReportDialogProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const handleConfirm = async () => {
    await dispatch(reportText(text));
    showToast(t('chat.reported'));
  };

  return (
    <ConfirmDialog
      variant="primary"
      title={t('chat.reportTitle')}
      consequence={text}
      confirmLabel={t('chat.report')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};
