import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, type Tone } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Variant =
  | 'primary'
  | 'secondary'
  | 'danger'
  | 'text'
  | 'quiet'
  | 'onSky'
  | 'onSkyOutline';

const VARIANTS: Record<Variant, { fill?: Tone; outline?: Tone; ink: Tone }> = {
  primary: { fill: 'brand', ink: 'onBrand' },
  secondary: { fill: 'inset', ink: 'text' },
  danger: { fill: 'danger', ink: 'onBrand' },
  text: { ink: 'brand' },
  quiet: { ink: 'secondary' },
  onSky: { fill: 'onSky', ink: 'skyTop' },
  onSkyOutline: { outline: 'skyLine', ink: 'onSky' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: Variant;
  size?: 'small' | 'large';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled,
  busy,
  style,
}: ButtonProps) => {
  const { colors } = useAppearance();
  const { fill, outline, ink } = VARIANTS[variant];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        outline && [styles.outlined, { borderColor: colors[outline] }],
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} tone={ink} size={20} />}
      <Text
        size={size === 'small' ? 'detail' : 'body'}
        weight="bold"
        tone={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.lg,
    paddingVertical: SPACE.sm,
  },
  outlined: { borderWidth: 1 },
  large: { minHeight: 52, paddingHorizontal: SPACE.md },
  small: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
});
