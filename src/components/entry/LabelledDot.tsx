import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Icon, Text } from '../common';

interface LabelledDotProps {
  label: string;
  checked: boolean;
  /** Shown while the dot is not checked. */
  icon?: IconName;
  outlined?: boolean;
}

export const LabelledDot = ({
  label,
  checked,
  icon,
  outlined,
}: LabelledDotProps) => {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View
        style={[
          styles.dot,
          outlined && styles.outlined,
          checked && styles.checked,
        ]}
      >
        {checked && <Icon name="check" tone="onBrand" size={18} />}
        {!checked && icon && <Icon name={icon} tone="brand" size={18} />}
      </View>
      <Text size="caption" tone="secondary" centered>
        {label}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  column: { alignItems: 'center', gap: SPACE.xs },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.inset,
  },
  outlined: { borderWidth: 2, borderColor: colors.brand },
  checked: { backgroundColor: colors.brand },
}));
