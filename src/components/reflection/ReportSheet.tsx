import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '../../store/reflection/session';
import { Row, Sheet, type SheetHandle } from '../common';

interface ReportSheetProps {
  messages: Message[];
  onChoose: (text: string) => void;
  onClose: () => void;
}

/** Asks which of `messages` to report. The newest is first. */
export const ReportSheet = ({
  messages,
  onChoose,
  onClose,
}: ReportSheetProps) => {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheet} title={t('chat.chooseMessage')} onClose={onClose}>
      <View>
        {[...messages].reverse().map(({ id, text }) => (
          <Row
            key={id}
            title={text}
            onPress={() => sheet.current?.close(() => onChoose(text))}
          />
        ))}
      </View>
    </Sheet>
  );
};
