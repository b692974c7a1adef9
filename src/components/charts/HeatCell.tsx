import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Tappable, Text } from '../common';

interface HeatCellProps {
  text: string;
  /** For screen readers. */
  label: string;
  /** From 0 to 1, or null where nothing is written. */
  intensity: number | null;
  /** Absent for a date in the future. */
  onPress?: () => void;
}

// Opacities of the brand colour. Those between the last two leave no readable text colour.
const SHADES = ['26', '47', '66', 'FF'] as const;

const getShade = (intensity: number) =>
  SHADES[Math.min(Math.floor(intensity * SHADES.length), SHADES.length - 1)];

export const HeatCell = ({
  text,
  label,
  intensity,
  onPress,
}: HeatCellProps) => {
  const { colors } = useAppearance();
  const shade = intensity === null ? undefined : getShade(intensity);
  const filledTone = shade === 'FF' ? 'onBrand' : 'text';
  const cell = (
    <View
      style={[
        styles.cell,
        shade && { backgroundColor: colors.brand + shade },
        !shade && onPress && [styles.empty, { borderColor: colors.line }],
      ]}
    >
      <Text
        size="detail"
        weight={shade ? 'bold' : 'regular'}
        tone={shade ? filledTone : 'secondary'}
        centered
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </View>
  );
  return onPress ? (
    <Tappable aria-label={label} onPress={onPress}>
      {cell}
    </Tappable>
  ) : (
    cell
  );
};

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    margin: 2,
    borderRadius: RADIUS.md,
  },
  empty: { borderWidth: 1 },
});
