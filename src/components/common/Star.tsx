import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';

// Where the sides of two overlaid squares cross.
const INNER_RADIUS = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** The outline of an eight-point star centred on (centre, centre). */
export const starPoints = (centre: number, radius: number): string =>
  Array.from({ length: 16 }, (_, corner) => {
    const reach = corner % 2 ? radius * INNER_RADIUS : radius;
    const angle = (corner * Math.PI) / 8;
    return [Math.cos(angle), Math.sin(angle)]
      .map(part => (centre + reach * part).toFixed(2))
      .join(',');
  }).join(' ');

interface StarProps {
  size: number;
  tone: Tone;
}

export const Star = ({ size, tone }: StarProps) => {
  const color = useAppearance().colors[tone];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Polygon
          points={starPoints(12, 10.5)}
          fill="none"
          stroke={color}
          strokeWidth={1.4}
        />
        <Polygon points={starPoints(12, 4)} fill={color} />
      </Svg>
    </View>
  );
};
