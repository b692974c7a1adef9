import type { ChatMessage } from '@muhasabah/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { UserText } from '../common';

export const Bubble = ({
  from,
  children,
}: PropsWithChildren<{ from: ChatMessage['role'] }>) => {
  const styles = useStyles();
  return <View style={[styles.bubble, styles[from]]}>{children}</View>;
};

export const TurnBubble = ({ message }: { message: ChatMessage }) => (
  <Bubble from={message.role}>
    <UserText
      selectable
      text={message.text}
      tone={message.role === 'user' ? 'onSky' : 'text'}
    />
  </Bubble>
);

const useStyles = themedStyles(colors => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  ai: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: RADIUS.sm,
    backgroundColor: colors.bubble,
  },
}));
