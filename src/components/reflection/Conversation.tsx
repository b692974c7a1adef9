import { memo, type PropsWithChildren, useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { COLUMN, SPACE } from '../../constants/theme';
import type { Message } from '../../store/reflection/session';
import { TurnBubble } from './TurnBubble';

interface ConversationProps extends PropsWithChildren {
  messages: Message[];
}

// Memoized, because the screen renders at every keystroke.
const MessageLog = memo(({ messages }: ConversationProps) => {
  const newest = messages.at(-1);

  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && newest?.role === 'ai') {
      AccessibilityInfo.announceForAccessibility(newest.text);
    }
  }, [newest]);

  return (
    <View role="log" aria-live="polite" style={styles.messages}>
      {messages.map(message => (
        <TurnBubble key={message.id} message={message} />
      ))}
    </View>
  );
});

/** Shows `children` under the messages, and keeps the end in view. */
export const Conversation = ({ messages, children }: ConversationProps) => {
  const scroller = useRef<ScrollView>(null);
  const showNewest = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showNewest}
      onLayout={showNewest}
      contentContainerStyle={styles.content}
    >
      <MessageLog messages={messages} />
      {children}
    </ScrollView>
  );
};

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
