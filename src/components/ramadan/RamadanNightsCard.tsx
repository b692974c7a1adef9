import { FIRST_OF_LAST_TEN_NIGHTS, type RamadanSummary } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, tint } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useProfile } from '../../hooks/useProfile';
import { Figures } from '../charts/Figures';
import { Caption, Card, Text } from '../common';

interface NightCellProps {
  night: number;
  isWritten: boolean;
}

const NightCell = ({ night, isWritten }: NightCellProps) => {
  const { format } = useAppearance();
  const styles = useStyles();
  const { empty, written, tone } =
    night >= FIRST_OF_LAST_TEN_NIGHTS
      ? ({
          empty: styles.paleGold,
          written: styles.gold,
          tone: 'skyTop',
        } as const)
      : ({ empty: styles.inset, written: styles.brand, tone: 'text' } as const);
  return (
    <View style={styles.column}>
      <View style={[styles.cell, isWritten ? written : empty]}>
        <Text
          size="caption"
          weight={isWritten ? 'bold' : 'regular'}
          tone={isWritten ? tone : 'secondary'}
          centered
          maxFontSizeMultiplier={1.2}
        >
          {format.digits(night)}
        </Text>
      </View>
    </View>
  );
};

export const RamadanNightsCard = ({ summary }: { summary: RamadanSummary }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const { quietMode } = useProfile().profile;
  const { nightCount, writtenNights, fastCount, tarawihCount } = summary;
  const nights = Array.from({ length: nightCount }, (_, index) => index + 1);
  // A zero would read as a reproach, and may only mean that the user does not record that deed.
  const figures = [
    { label: t('ramadan.written'), value: writtenNights.length },
    { label: t('ramadan.fasts'), value: fastCount },
    { label: t('ramadan.tarawih'), value: tarawihCount },
  ].filter(({ value }) => value > 0);

  return (
    <Card>
      <View style={styles.header}>
        <Caption>{t('ramadan.nights', { count: nightCount })}</Caption>
        <View aria-hidden style={styles.legend}>
          <View style={[styles.swatch, styles.gold]} />
          <Text size="caption" tone="secondary">
            {t('ramadan.lastTen')}
          </Text>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${t('ramadan.written')}: ${format.digits(writtenNights.join(', '))}`}
        style={styles.grid}
      >
        {nights.map(night => (
          <NightCell
            key={night}
            night={night}
            isWritten={writtenNights.includes(night)}
          />
        ))}
      </View>
      {!quietMode && figures.length > 0 && <Figures figures={figures} />}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -1.5 },
  // Just under a tenth, so that rounding never wraps the tenth cell.
  column: { width: '9.99%', padding: 1.5 },
  cell: { aspectRatio: 1, justifyContent: 'center', borderRadius: RADIUS.md },
  inset: { backgroundColor: colors.inset },
  brand: { backgroundColor: `${colors.brand}66` },
  paleGold: { backgroundColor: tint(colors.skyGold) },
  gold: { backgroundColor: colors.skyGold },
}));
