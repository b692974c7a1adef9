import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  TOUCH_TARGET,
} from '../../constants/theme';
import { useRecordTap } from './DoubleTapGuard';

interface TappableProps extends PressableProps {
  /** Accepts quick successive taps, as a previous or next button must. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and it shows the press. */
export const Tappable = ({
  repeatable,
  onPress,
  style,
  ...props
}: TappableProps) => {
  const recordTap = useRecordTap();
  const handlePress = (event: GestureResponderEvent) => {
    if (!repeatable) {
      recordTap(event);
    }
    onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
