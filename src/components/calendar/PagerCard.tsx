import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { type Action, Card, IconButton, Text } from '../common';
import { MIN_WEEK_WIDTH } from './WeekdayRow';

interface PagerCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  previous: Action;
  next: Action & { disabled: boolean };
}

const PADDING = 2;
const BORDER_WIDTH = 1;

/** A card that pages through periods. It is always wide enough for a week of touch targets. */
export const PagerCard = ({
  title,
  subtitle,
  previous,
  next,
  children,
}: PagerCardProps) => (
  <Card variant="rows" style={styles.card}>
    <View style={styles.header}>
      <IconButton icon="chevron-left" repeatable {...previous} />
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} weight="bold" centered>
          {title}
        </Text>
        {subtitle && (
          <Text size="caption" tone="gold" centered>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="chevron-right" repeatable {...next} />
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    // On the narrowest phones this reaches into the screen's margins.
    minWidth: MIN_WEEK_WIDTH + 2 * (PADDING + BORDER_WIDTH),
    paddingHorizontal: PADDING,
    paddingVertical: SPACE.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
