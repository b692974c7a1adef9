import { type PropsWithChildren, useRef } from 'react';
import type { IconName } from '../../constants/icons';
import { Button, Sheet, type SheetHandle } from '../common';

interface PreviewSheetProps extends PropsWithChildren {
  title: string;
  /** Null when the file has nothing to offer. */
  confirmButton: { icon: IconName; label: string; disabled?: boolean } | null;
  /** Called once the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
}

export const PreviewSheet = ({
  title,
  confirmButton,
  onConfirm,
  onClose,
  children,
}: PreviewSheetProps) => {
  const sheet = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheet} title={title} onClose={onClose}>
      {children}
      {confirmButton && (
        <Button
          {...confirmButton}
          onPress={() => sheet.current?.close(onConfirm)}
        />
      )}
    </Sheet>
  );
};
