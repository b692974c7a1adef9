import type { PropsWithChildren, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { type Action, Caption, Icon, Tappable, Text } from '../common';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's line. */
  end?: ReactNode;
}

export const Section = ({ title, end, children }: SectionProps) => (
  <View style={styles.section}>
    <View style={styles.titleLine}>
      <View style={styles.title}>
        <Caption>{title}</Caption>
      </View>
      {end}
    </View>
    {children}
  </View>
);

interface SectionActionProps extends Action, AccessibilityProps {
  icon: IconName;
}

export const SectionAction = ({
  icon,
  label,
  ...props
}: SectionActionProps) => (
  <Tappable {...props} style={styles.action}>
    <Icon name={icon} tone="brand" size={20} />
    <Text size="detail" weight="bold" tone="brand">
      {label}
    </Text>
  </Tappable>
);

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the gaps around the title's line.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginVertical: -SPACE.sm,
  },
});
