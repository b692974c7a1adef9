import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, Notice, Screen } from '../components/common';
import { CallStatus } from '../components/reflection/CallStatus';
import { ChatHeader } from '../components/reflection/ChatHeader';
import { Conversation } from '../components/reflection/Conversation';
import { ReplyChips } from '../components/reflection/ReplyChips';
import { ReplyComposer } from '../components/reflection/ReplyComposer';
import { useLastPresent } from '../hooks/useLastPresent';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useSummaryDraft } from '../hooks/useSummaryDraft';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { getEntryKey } from '../store/diary/keys';
import { finishByHand } from '../store/reflection/finishByHand';
import { selectSession } from '../store/reflection/selectors';
import {
  acceptsReply,
  canFinish,
  showsComposer,
} from '../store/reflection/session';
import { continueSession, finishSession } from '../store/reflection/thunks';

export const ChatScreen = ({ navigation }: ScreenProps<'Chat'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useLastPresent(
    useAppSelector(state => state.reflection.session),
  );
  const status = useAppSelector(
    state => selectSession(state, session?.id)?.status,
  );
  const hasSummary = useSummaryDraft() !== undefined;
  const input = useRef<TextInput>(null);
  const byHandTask = useTask();

  useFocusEffect(
    useCallback(() => {
      dispatch(continueSession());
    }, [dispatch]),
  );

  const supportSessionId = status === 'abandoned' ? session?.id : undefined;
  useFocusEffect(
    useCallback(() => {
      if (supportSessionId) {
        navigation.replace('Support', { sessionId: supportSessionId });
      } else if (hasSummary) {
        navigation.replace('Summary');
      }
    }, [hasSummary, navigation, supportSessionId]),
  );
  useLeaveWhen(!status && !byHandTask.isBusy);

  if (!session) {
    return null;
  }

  const handleFinishByHand = () =>
    byHandTask.run(async () => {
      const draft = await dispatch(finishByHand());
      if (draft) {
        navigation.replace('Entry', { entryKey: getEntryKey(draft) });
      }
    });

  return (
    <Screen
      variant="list"
      header={
        <ChatHeader session={session} onFinishByHand={handleFinishByHand} />
      }
      footer={
        <>
          {showsComposer(session) && (
            <ReplyComposer session={session} input={input} />
          )}
          {!acceptsReply(session) && (
            <Button
              icon="feather"
              label={t('chat.writeEntry')}
              disabled={!canFinish(session)}
              onPress={() => dispatch(finishSession())}
            />
          )}
        </>
      }
    >
      <Conversation messages={session.messages}>
        {byHandTask.hasFailed && (
          <Notice variant="error" text={t('common.failed')} />
        )}
        <CallStatus
          status={session.status}
          onFinishByHand={handleFinishByHand}
        />
        {session.status === 'active' && (
          <ReplyChips
            messages={session.messages}
            onStartSentence={() => input.current?.focus()}
          />
        )}
      </Conversation>
    </Screen>
  );
};
