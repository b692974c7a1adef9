import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../store/reflection/session';
import { IconButton } from '../common';
import { DiscardSessionDialog } from './DiscardSessionDialog';

export const DiscardSessionButton = ({ session }: { session: Session }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('chat.discard')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DiscardSessionDialog
          session={session}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
