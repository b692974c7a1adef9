import { type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, type SheetHandle } from '../common';

interface TimeSheetProps extends PropsWithChildren {
  onDone: () => void;
  onClose: () => void;
}

/** The frame around a host's own time control. */
export const TimeSheet = ({ onDone, onClose, children }: TimeSheetProps) => {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheet} title={t('profile.reminderTime')} onClose={onClose}>
      {children}
      <Button
        label={t('common.done')}
        onPress={() => sheet.current?.close(onDone)}
      />
    </Sheet>
  );
};
