import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Text } from '../common';

interface FiguresProps {
  figures: { label: string; value: number }[];
}

export const Figures = ({ figures }: FiguresProps) => {
  const { format } = useAppearance();
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" style={styles.figure}>
          <Text
            size="title"
            weight="bold"
            tone="brand"
            centered
            maxFontSizeMultiplier={1.5}
          >
            {format.number(value)}
          </Text>
          <Text size="caption" tone="secondary" centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: { flexGrow: 1 },
});
