import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../store/reflection/session';
import { MenuButton, type MenuItem } from '../common';
import { DiscardSessionDialog } from './DiscardSessionDialog';
import { ReportDialog } from './ReportDialog';
import { ReportSheet } from './ReportSheet';

interface ChatMenuProps {
  session: Session;
  onFinishByHand: () => void;
}

export const ChatMenu = ({ session, onFinishByHand }: ChatMenuProps) => {
  const { t } = useTranslation();
  const [panel, setPanel] = useState<'report' | 'discard' | null>(null);
  const [reportedText, setReportedText] = useState<string | null>(null);
  const handleClose = () => setPanel(null);
  const aiMessages = session.messages.filter(({ role }) => role === 'ai');

  const report: MenuItem = {
    icon: 'flag-outline',
    title: t('chat.reportMessage'),
    onPress: () => setPanel('report'),
  };
  const items: MenuItem[] = [
    { icon: 'feather', title: t('chat.finishByHand'), onPress: onFinishByHand },
    ...(aiMessages.length > 0 ? [report] : []),
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('chat.discard'),
      onPress: () => setPanel('discard'),
    },
  ];

  return (
    <>
      <MenuButton items={items} />
      {panel === 'report' && (
        <ReportSheet
          messages={aiMessages}
          onChoose={setReportedText}
          onClose={handleClose}
        />
      )}
      {reportedText !== null && (
        <ReportDialog
          text={reportedText}
          onClose={() => setReportedText(null)}
        />
      )}
      {panel === 'discard' && (
        <DiscardSessionDialog session={session} onClose={handleClose} />
      )}
    </>
  );
};
