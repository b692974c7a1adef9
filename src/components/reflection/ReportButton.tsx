import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { reportText } from '../../store/reflection/report';
import { Button, ConfirmDialog, IconButton, showToast } from '../common';

interface ReportButtonProps {
  variant: 'message' | 'entry';
  text: string;
}

/** Shows exactly what would be sent, and sends it only once the user confirms. */
export const ReportButton = ({ variant, text }: ReportButtonProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const opener = {
    icon: 'flag-outline',
    size: 'small',
    onPress: () => setAsking(true),
  } as const;

  const handleConfirm = async () => {
    await dispatch(reportText(text));
    showToast(t('chat.reported'));
  };

  return (
    <>
      {variant === 'message' ? (
        <IconButton {...opener} label={t('chat.reportMessage')} />
      ) : (
        <Button {...opener} variant="quiet" label={t('chat.reportEntry')} />
      )}
      {isAsking && (
        <ConfirmDialog
          variant="primary"
          title={t('chat.reportTitle')}
          consequence={text}
          confirmLabel={t('chat.report')}
          onConfirm={handleConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
