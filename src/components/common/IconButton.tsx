import type { IconName } from '../../constants/icons';
import { RADIUS, type Tone } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'plain' | 'round' | 'primary';
  tone?: Tone;
  size?: 'small' | 'large';
  disabled?: boolean;
  repeatable?: boolean;
  /** Makes the button a checkbox. */
  checked?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  size = 'large',
  disabled,
  repeatable,
  checked,
}: IconButtonProps) => {
  const styles = useStyles();
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon
        name={icon}
        tone={variant === 'primary' ? 'onBrand' : tone}
        size={size === 'small' ? 16 : 22}
      />
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  round: { backgroundColor: colors.inset },
  primary: { backgroundColor: colors.brand },
}));
