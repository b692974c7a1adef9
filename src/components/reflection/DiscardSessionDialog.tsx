import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import type { Session } from '../../store/reflection/session';
import { discardSession } from '../../store/reflection/thunks';
import { ConfirmDialog } from '../common';

interface DiscardSessionDialogProps {
  session: Session;
  onClose: () => void;
}

export const DiscardSessionDialog = ({
  session,
  onClose,
}: DiscardSessionDialogProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      title={t('chat.discardTitle')}
      consequence={t('chat.discardText')}
      confirmLabel={t('common.discard')}
      onConfirm={() => dispatch(discardSession(session))}
      onClose={onClose}
    />
  );
};
