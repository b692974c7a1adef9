import {
  type StyleProp,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, tint, type Tone } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Action {
  icon?: IconName;
  endIcon?: IconName;
  tone?: Tone;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({
  label,
  onPress,
  icon,
  endIcon,
  tone,
  role = 'button',
  checked,
  disabled,
  style,
}: ChipProps) => {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, checked && styles.checked, style]}
    >
      {icon && (
        <Icon
          name={checked ? 'check' : icon}
          tone={checked ? 'brand' : tone}
          size={18}
        />
      )}
      <Text
        size="detail"
        tone={checked === false ? 'text' : 'brand'}
        style={styles.label}
      >
        {label}
      </Text>
      {endIcon && (
        <Icon name={endIcon} tone={checked ? 'brand' : 'secondary'} size={18} />
      )}
    </Tappable>
  );
};

export const ChipGroup = ({ style, ...props }: ViewProps) => (
  <View {...props} style={[useStyles().group, style]} />
);

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.brand, backgroundColor: tint(colors.brand) },
  label: { flexShrink: 1 },
}));
