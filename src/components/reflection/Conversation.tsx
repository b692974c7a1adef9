import { memo, type RefObject, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Platform,
  ScrollView,
  StyleSheet,
  type TextInput,
  View,
} from 'react-native';
import { COLUMN, SPACE } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Session } from '../../store/reflection/session';
import { continueSession, finishSession } from '../../store/reflection/thunks';
import { Notice, Text } from '../common';
import { ReplyChips } from './ReplyChips';
import { Bubble, TurnBubble } from './TurnBubble';
import { WaitingDots } from './WaitingDots';

interface ConversationProps extends Pick<Session, 'messages' | 'status'> {
  input: RefObject<TextInput | null>;
}

const CallState = ({ status }: Pick<Session, 'status'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWaiting, failure } = useAppSelector(state => state.aiCall);
  const isOnline = useAppSelector(state => state.device.isOnline);
  const hasCloseFailed = status === 'failed';

  if (isWaiting) {
    return (
      <Bubble from="ai">
        {status === 'summarizing' && (
          <Text tone="secondary">{t('chat.writing')}</Text>
        )}
        <WaitingDots label={t('chat.waiting')} />
      </Bubble>
    );
  }
  if (!failure && !hasCloseFailed) {
    return null;
  }

  const explain = () => {
    if (!isOnline) {
      return t('home.offline');
    }
    if (failure === 'rate_limited') {
      return t('chat.busy');
    }
    return t(hasCloseFailed ? 'chat.closeFailed' : 'chat.turnFailed');
  };
  const handleRetry = () =>
    dispatch(hasCloseFailed ? finishSession() : continueSession());
  return (
    <Notice
      variant="error"
      text={explain()}
      action={{ label: t('common.tryAgain'), onPress: handleRetry }}
    />
  );
};

export const Conversation = memo(
  ({ messages, status, input }: ConversationProps) => {
    const scroller = useRef<ScrollView>(null);
    const newest = messages.at(-1);

    // VoiceOver has no live regions.
    useEffect(() => {
      if (Platform.OS === 'ios' && newest?.role === 'ai') {
        AccessibilityInfo.announceForAccessibility(newest.text);
      }
    }, [newest]);

    const showNewest = () => scroller.current?.scrollToEnd({ animated: false });
    return (
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showNewest}
        onLayout={showNewest}
        contentContainerStyle={styles.content}
      >
        <View role="log" aria-live="polite" style={styles.messages}>
          {messages.map(message => (
            <TurnBubble key={message.id} message={message} />
          ))}
        </View>
        <CallState status={status} />
        <ReplyChips onStartSentence={() => input.current?.focus()} />
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  content: {
    ...COLUMN,
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  messages: { gap: SPACE.sm },
});
