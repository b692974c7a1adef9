import { View } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';

const RISES = [0, 150, 300].map((animationDelay): CSSAnimationProperties => ({
  animationName: {
    '30%': { transform: [{ translateY: -5 }] },
    '60%': { transform: [{ translateY: 0 }] },
  },
  animationDuration: 1100,
  animationIterationCount: 'infinite',
  animationDelay,
}));

export const WaitingDots = ({ label }: { label: string }) => {
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.dots}>
      {RISES.map((rise, index) => (
        <Animated.View key={index} style={[styles.dot, !isStill && rise]} />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  dots: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingTop: 10,
    paddingBottom: 7,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.brand,
  },
}));
