import { View, type ViewProps } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, tint, type Tone } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Action {
  icon?: IconName;
  tone?: Tone;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
}

export const Chip = ({
  label,
  onPress,
  icon,
  tone,
  role = 'button',
  checked,
}: ChipProps) => {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.chip, checked && styles.checked]}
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
