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
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled,
}: IconButtonProps) => {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon
        name={icon}
        tone={variant === 'primary' ? 'onBrand' : tone}
        size={22}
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
