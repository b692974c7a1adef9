import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ABOVE_TAB_BAR = 88;

/** Confirms something that went well. Failures stay on the screen, in a Notice. */
export const showToast = (text: string, action?: Action): void => {
  Toast.show({
    text1: text,
    props: { action },
    visibilityTime: action ? 7000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(text);
};

const Pill = ({ text, action }: { text: string; action?: Action }) => {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="check-circle" tone="page" size={20} />
      <Text size="detail" weight="medium" tone="page" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text
            size="detail"
            weight="bold"
            tone="page"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
};

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible, props }) =>
    isVisible && text1 && <Pill text={text1} action={props.action} />,
};

export const Toasts = () => (
  <Toast
    config={CONFIG}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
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
  action: {
    justifyContent: 'center',
    marginVertical: -12,
    paddingHorizontal: SPACE.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
