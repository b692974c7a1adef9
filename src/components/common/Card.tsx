import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';

interface CardProps extends ViewProps {
  /** `rows` has no padding, as each Row brings its own. */
  variant?: 'padded' | 'rows';
}

export const Card = ({ variant = 'padded', style, ...props }: CardProps) => {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, variant === 'padded' && styles.padded, style]}
    />
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: '0 2px 4px #0F12260A',
  },
  padded: { padding: SPACE.md, gap: SPACE.sm },
}));
