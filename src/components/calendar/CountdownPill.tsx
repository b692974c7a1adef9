import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Text } from '../common';

export const CountdownPill = ({ text }: { text: string }) => (
  <View style={useStyles().pill}>
    <Text
      size="detail"
      weight="medium"
      tone="brand"
      centered
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Text>
  </View>
);

const useStyles = themedStyles(colors => ({
  pill: {
    maxWidth: '42%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.inset,
  },
}));
