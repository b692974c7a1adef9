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
import { Icon, Tappable, Text } from '../common';

interface PointsRingProps {
  points: number;
  goal: number;
  onPress: () => void;
}

const SIZE = 168;
const STROKE = 12;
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
  const target = ringFill(points, goal);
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
    strokeOpacity: fill.get() > 0 ? 1 : 0,
  }));

  const ofGoal = t('home.ofGoal', { count: goal });
  return (
    <Tappable
      aria-label={`${format.number(points)} ${ofGoal}`}
      accessibilityHint={t('home.aboutPoints')}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.skyTrack} />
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
      <Text
        size="figure"
        weight="bold"
        tone="onSky"
        centered
        maxFontSizeMultiplier={1.3}
      >
        {format.number(points)}
      </Text>
      <Text size="detail" tone="onSkySoft" centered maxFontSizeMultiplier={1.1}>
        {ofGoal}
      </Text>
      <Icon name="information-outline" tone="onSkySoft" size={16} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE,
  },
  drawing: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
