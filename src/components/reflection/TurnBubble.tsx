import type { ChatMessage } from '@muhasabah/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { UserText } from '../common';
import { ReportButton } from './ReportButton';

export const Bubble = ({
  from,
  children,
}: PropsWithChildren<{ from: ChatMessage['role'] }>) => {
  const styles = useStyles();
  return <View style={[styles.bubble, styles[from]]}>{children}</View>;
};

export const TurnBubble = ({ message }: { message: ChatMessage }) => {
  const styles = useStyles();
  const { role, text } = message;
  const bubble = (
    <Bubble from={role}>
      <UserText
        selectable
        text={text}
        tone={role === 'user' ? 'onSky' : 'text'}
      />
    </Bubble>
  );
  return role === 'user' ? (
    bubble
  ) : (
    <View style={styles.reportable}>
      {bubble}
      <ReportButton variant="message" text={text} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  reportable: { flexDirection: 'row', alignItems: 'flex-end' },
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
