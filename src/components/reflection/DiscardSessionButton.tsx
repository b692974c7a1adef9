import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import type { Session } from '../../store/reflection/session';
import { discardSession } from '../../store/reflection/thunks';
import { ConfirmDialog, IconButton } from '../common';

export const DiscardSessionButton = ({ session }: { session: Session }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('chat.discard')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('chat.discardTitle')}
          consequence={t('chat.discardText')}
          confirmLabel={t('common.discard')}
          onConfirm={() => dispatch(discardSession(session))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
