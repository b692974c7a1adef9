import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../constants/theme';

interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and it shows the press. */
export const Tappable = ({ style, ...props }: TappableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
