import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Icon } from './Icon';
import { Text } from './Text';

const ABOVE_TAB_BAR = 88;

/** Confirms something that went well. Failures stay on the screen, in a Notice. */
export const showToast = (text: string): void => {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
};

const Pill = ({ text }: { text: string }) => {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="check-circle" tone="page" size={20} />
      <Text size="detail" weight="medium" tone="page" style={styles.text}>
        {text}
      </Text>
    </View>
  );
};

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && text1 && <Pill text={text1} />,
};

export const Toasts = () => (
  <Toast
    config={CONFIG}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
    visibilityTime={2500}
  />
);

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
}));
