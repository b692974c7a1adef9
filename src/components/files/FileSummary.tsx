import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import type { DateRange } from '../../store/files/dateRange';
import { GroupHeading, SkyBanner, Text } from '../common';

interface FileSummaryProps {
  entryCount: number;
  dates: DateRange;
}

export const FileSummary = ({ entryCount, dates }: FileSummaryProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const [from, to] = [format.date(dates.from), format.date(dates.to)];
  return (
    <SkyBanner
      title={t('backup.entries', { count: entryCount })}
      text={from === to ? from : t('backup.dates', { from, to })}
    />
  );
};

interface CountListProps {
  caption?: string;
  /** A line whose count is 0 is hidden. */
  lines: { label: string; count: number }[];
}

export const CountList = ({ caption, lines }: CountListProps) => {
  const { format } = useAppearance();
  const shownLines = lines.filter(({ count }) => count > 0);
  if (shownLines.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {caption && <GroupHeading>{caption}</GroupHeading>}
      {shownLines.map(({ label, count }) => (
        <View key={label} accessible style={styles.line}>
          <Text style={styles.label}>{label}</Text>
          <Text weight="bold">{format.number(count)}</Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  line: { flexDirection: 'row', gap: SPACE.md },
  label: { flex: 1 },
});
