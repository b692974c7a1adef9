import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, tint } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  variant?: 'info' | 'error';
  icon?: IconName;
  action?: Action;
}

export const Notice = ({
  text,
  variant = 'info',
  icon,
  action,
}: NoticeProps) => {
  const { colors } = useAppearance();
  const isError = variant === 'error';
  const tone = isError ? 'danger' : 'brand';

  useEffect(() => {
    if (isError) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isError, text]);

  return (
    <View style={[styles.notice, { backgroundColor: tint(colors[tone]) }]}>
      <View style={styles.message}>
        <Icon
          name={
            icon ?? (isError ? 'alert-circle-outline' : 'information-outline')
          }
          tone={tone}
          size={20}
        />
        <Text
          role={isError ? 'alert' : undefined}
          size="detail"
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {action && (
        <Button {...action} variant="text" size="small" style={styles.action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.lg, padding: 12 },
  message: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
  action: { alignSelf: 'flex-end', marginBottom: -SPACE.sm },
});
