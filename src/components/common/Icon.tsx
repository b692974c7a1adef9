import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { type IconName, MIRRORED_ICONS } from '../../constants/icons';
import { RADIUS, tint, type Tone } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = ({ name, tone = 'secondary', size = 24 }: IconProps) => {
  const { colors, direction } = useAppearance();
  const isMirrored = direction === 'rtl' && MIRRORED_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={isMirrored && styles.mirrored}
    />
  );
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export const IconTile = ({ icon, tone = 'brand' }: IconTileProps) => {
  const { colors } = useAppearance();
  return (
    <View style={[styles.tile, { backgroundColor: tint(colors[tone]) }]}>
      <Icon name={icon} tone={tone} size={22} />
    </View>
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
