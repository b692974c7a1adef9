import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Polygon } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { starPoints } from '../common';

const WIDTH = 280;
const HEIGHT = 52;

const LANTERN_FRAME = 'M0 0C2 3 5 3 5 7H-5C-5 3-2 3 0 0ZM-5 24H5L3 28H-3Z';
const LANTERN_GLASS =
  'M-5 7H5L8 12L5 24H-5L-8 12ZM-2 7L-3 12L-2 24M2 7L3 12L2 24';
const CRESCENT = 'M2 0A14 14 0 1 0 13 19A11.5 11.5 0 0 1 2 0Z';
const STAR = starPoints(0, 6);

const ORNAMENTS = [
  { x: 14, y: 20, shape: 'lantern' },
  { x: 56, y: 18, shape: 'star' },
  { x: 96, y: 10, shape: 'lantern' },
  { x: 140, y: 20, shape: 'crescent' },
  { x: 184, y: 10, shape: 'lantern' },
  { x: 224, y: 18, shape: 'star' },
  { x: 266, y: 20, shape: 'lantern' },
] as const;

const SHAPES = {
  lantern: (
    <>
      <Path d={LANTERN_FRAME} />
      <Path d={LANTERN_GLASS} fillOpacity={0.35} />
    </>
  ),
  star: <Polygon points={STAR} />,
  crescent: <Path d={CRESCENT} />,
};

/** Hangs from the top edge of a `SkyCard`, as its first child. */
export const EidLanterns = () => {
  const { skyGold } = useAppearance().colors;
  return (
    <View aria-hidden style={styles.lanterns}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin meet"
      >
        {ORNAMENTS.map(({ x, y, shape }) => (
          <G
            key={x}
            transform={`translate(${x} ${y})`}
            fill={skyGold}
            stroke={skyGold}
            strokeLinejoin="round"
          >
            <Line y2={-y} strokeOpacity={0.6} />
            {SHAPES[shape]}
          </G>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  lanterns: { alignSelf: 'stretch', marginTop: -20 },
});
