import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../common';

interface TimeSheetProps extends PropsWithChildren {
  onDone: () => void;
  onClose: () => void;
}

/** The frame around a host's own time control. */
export const TimeSheet = ({ onDone, onClose, children }: TimeSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('profile.reminderTime')} onClose={onClose}>
      {children}
      <Button label={t('common.done')} onPress={onDone} />
    </Sheet>
  );
};
