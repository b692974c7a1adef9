import { LIMITS } from '@muhasabah/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, Header, Screen } from '../components/common';
import { Conversation } from '../components/reflection/Conversation';
import { ReplyComposer } from '../components/reflection/ReplyComposer';
import { useLastPresent } from '../hooks/useLastPresent';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useSummaryDraft } from '../hooks/useSummaryDraft';
import type { ScreenProps } from '../navigation/routes';
import {
  canFinish,
  countReplies,
  showsComposer,
} from '../store/reflection/session';
import { continueSession, finishSession } from '../store/reflection/thunks';

export const ChatScreen = ({ navigation }: ScreenProps<'Chat'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useLastPresent(
    useAppSelector(state => state.reflection.session),
  );
  const setAside = useAppSelector(state =>
    state.reflection.setAside.find(({ id }) => id === session?.id),
  );
  const input = useRef<TextInput>(null);
  const hasSummary = useSummaryDraft() !== undefined;

  useEffect(() => {
    dispatch(continueSession());
  }, [dispatch]);

  useEffect(() => {
    if (!navigation.isFocused()) {
      return;
    }
    if (setAside) {
      navigation.replace('Support', { sessionId: setAside.id });
    } else if (hasSummary) {
      navigation.replace('Summary');
    }
  }, [hasSummary, navigation, setAside]);

  if (!session) {
    return null;
  }

  const replies = countReplies(session);
  const finish = {
    disabled: !canFinish(session),
    onPress: () => dispatch(finishSession()),
  };
  return (
    <Screen
      variant="list"
      header={
        <Header
          title={t('chat.title')}
          subtitle={
            replies
              ? t('chat.progress', { replies, limit: LIMITS.replies })
              : t('chat.duration')
          }
        >
          <Button
            variant="text"
            size="small"
            label={t('chat.finish')}
            {...finish}
          />
        </Header>
      }
      footer={
        <>
          {showsComposer(session) && (
            <ReplyComposer session={session} input={input} />
          )}
          {(session.hasEnded || !showsComposer(session)) && (
            <Button icon="feather" label={t('chat.writeEntry')} {...finish} />
          )}
        </>
      }
    >
      <Conversation
        messages={session.messages}
        status={session.status}
        input={input}
      />
    </Screen>
  );
};
