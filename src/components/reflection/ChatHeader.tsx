import { LIMITS } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  canFinish,
  countReplies,
  type Session,
} from '../../store/reflection/session';
import { finishSession } from '../../store/reflection/thunks';
import { Button, Header } from '../common';
import { ChatMenu } from './ChatMenu';

interface ChatHeaderProps {
  session: Session;
  onFinishByHand: () => void;
}

// A counter hurries the user, so it shows only when the limit is near.
const COUNTER_START = LIMITS.replies - 3;

export const ChatHeader = ({ session, onFinishByHand }: ChatHeaderProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const dispatch = useAppDispatch();
  const tonight = useAppSelector(state => state.device.tonight);
  const replies = countReplies(session);
  const isTonight = session.localDate === tonight;

  const subtitle = format.joinParts([
    !isTonight && format.weekdayAndDate(session.localDate),
    isTonight && replies === 0 && t('chat.duration'),
    replies >= COUNTER_START &&
      t('chat.progress', { replies, limit: LIMITS.replies }),
  ]);
  return (
    <Header title={t('chat.title')} subtitle={subtitle || undefined}>
      <Button
        variant="text"
        size="small"
        label={t('chat.finish')}
        disabled={!canFinish(session)}
        onPress={() => dispatch(finishSession())}
      />
      <ChatMenu session={session} onFinishByHand={onFinishByHand} />
    </Header>
  );
};
