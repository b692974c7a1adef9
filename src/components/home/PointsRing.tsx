import { ringFill } from '@muhasabah/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { Star, Tappable, Text } from '../common';

interface PointsRingProps {
  points: number;
  /** Null on an excused night, when the ring is full and names no goal. */
  goal: number | null;
  onPress: () => void;
}

const SIZE = 124;
const STROKE = 9;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;

// The ring waits for the Summary to slide away, so that the user sees it fill.
const DELAY_MS = 300;
const DURATION_MS = 900;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export const PointsRing = ({ points, goal, onPress }: PointsRingProps) => {
  const { t } = useTranslation();
  const { colors, format } = useAppearance();
  const isFocused = useIsFocused();
  const target = goal === null ? 1 : ringFill(points, goal);
  const fill = useSharedValue(target);

  useEffect(() => {
    if (isFocused) {
      fill.set(
        withDelay(DELAY_MS, withTiming(target, { duration: DURATION_MS })),
      );
    }
  }, [fill, isFocused, target]);

  const arc = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - fill.get()),
  }));

  const caption =
    goal === null
      ? t('home.pointsUnit', { count: points })
      : t('home.ofGoal', { count: goal });
  const showsFigure = goal !== null || points > 0;
  return (
    <Tappable
      aria-label={
        showsFigure
          ? `${format.number(points)} ${caption}`
          : t('home.aboutPoints')
      }
      accessibilityHint={t('home.aboutPoints')}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.skyTrack} />
          <Circle
            cx={RING.cx + RING.r}
            cy={RING.cy}
            r={STROKE / 2}
            fill={colors.skyGold}
          />
          <AnimatedCircle
            {...RING}
            testID="ring-arc"
            stroke={colors.skyGold}
            strokeLinecap="round"
            strokeDasharray={LENGTH}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {showsFigure ? (
        <>
          <Text
            size="title"
            weight="bold"
            tone="onSky"
            centered
            maxFontSizeMultiplier={1.3}
          >
            {format.number(points)}
          </Text>
          <Text
            size="caption"
            tone="onSkySoft"
            centered
            maxFontSizeMultiplier={1.1}
          >
            {caption}
          </Text>
        </>
      ) : (
        <Star size={56} tone="skyGold" />
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE + 6,
  },
  drawing: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
