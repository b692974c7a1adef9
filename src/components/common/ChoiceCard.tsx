import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Icon, IconTile } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  /** A card with a detail takes the full width; cards without one stand side by side. */
  detail?: string;
  checked: boolean;
  onPress: () => void;
}

export const ChoiceCard = ({
  icon,
  title,
  detail,
  checked,
  onPress,
}: ChoiceCardProps) => {
  const styles = useStyles();
  const tick = <Icon name="check-circle" tone="brand" size={20} />;
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.card,
        detail ? styles.wide : styles.narrow,
        checked && styles.checked,
      ]}
    >
      {detail ? (
        <Row
          icon={icon}
          title={title}
          detail={detail}
          end={checked ? tick : <Icon name="circle-outline" size={20} />}
        />
      ) : (
        <>
          <IconTile icon={icon} />
          <Text size="detail" weight="medium" centered>
            {title}
          </Text>
          {checked && <View style={styles.corner}>{tick}</View>}
        </>
      )}
    </Tappable>
  );
};

export const ChoiceGroup = ({
  label,
  children,
}: PropsWithChildren<{ label: string }>) => (
  <View role="radiogroup" aria-label={label} style={useStyles().group}>
    {children}
  </View>
);

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.brand },
  wide: { width: '100%' },
  narrow: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 12,
  },
  corner: { position: 'absolute', top: SPACE.xs, end: SPACE.xs },
}));
