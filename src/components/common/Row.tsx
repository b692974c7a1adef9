import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE, type Tone } from '../../constants/theme';
import { Icon, IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface RowProps extends AccessibilityProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  detail?: ReactNode;
  /** Shown at the end of the row. A row that can be pressed has a chevron by default. */
  end?: ReactNode;
  onPress?: () => void;
}

export const Row = ({
  icon,
  tone,
  title,
  detail,
  end,
  onPress,
  ...props
}: RowProps) => {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text weight="medium" tone={tone === 'danger' ? tone : 'text'}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text size="detail" tone="secondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {end ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Tappable {...props} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View {...props} style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
