import { type PropsWithChildren, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Pattern,
  Polygon,
  Rect,
  Stop,
} from 'react-native-svg';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Star, starPoints } from './Star';
import { Text } from './Text';

const TILE = 44;
const LATTICE_STAR = starPoints(TILE / 2, TILE / 2);

const GRADIENTS = {
  night: { top: 'skyTop', bottom: 'skyBottom' },
  eid: { top: 'eidTop', bottom: 'eidBottom' },
} as const;

interface SkyCardProps extends PropsWithChildren {
  variant?: keyof typeof GRADIENTS;
  style?: StyleProp<ViewStyle>;
}

/** The night sky under an eight-point star lattice. Text on it takes the `onSky` tones. */
export const SkyCard = ({
  variant = 'night',
  style,
  children,
}: SkyCardProps) => {
  const { colors } = useAppearance();
  const { top, bottom } = GRADIENTS[variant];
  const id = useId();
  return (
    <View style={[styles.card, { backgroundColor: colors[bottom] }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={`sky${id}`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors[top]} />
              <Stop offset="1" stopColor={colors[bottom]} />
            </LinearGradient>
            <Pattern
              id={`stars${id}`}
              width={TILE}
              height={TILE}
              patternUnits="userSpaceOnUse"
            >
              <Polygon
                points={LATTICE_STAR}
                fill="none"
                stroke={colors.onSky}
                strokeOpacity={0.07}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#sky${id})`} />
          <Rect width="100%" height="100%" fill={`url(#stars${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

interface SkyBannerProps {
  title: string;
  text: string;
}

/** The app's mark over a title, at the top of a screen that welcomes or explains. */
export const SkyBanner = ({ title, text }: SkyBannerProps) => (
  <SkyCard>
    <Star size={48} tone="skyGold" />
    <Text
      role="heading"
      size="title"
      weight="bold"
      tone="onSky"
      centered
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </Text>
    <Text size="detail" tone="onSkySoft" centered>
      {text}
    </Text>
  </SkyCard>
);

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 20,
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
  },
});
