import { DEED_CATEGORIES } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEED_ICONS } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { isPending, type StoredEntry } from '../../store/diary/storedEntry';
import { Card, Icon, Text } from '../common';
import { Points } from '../entry/Points';
import { Excerpt } from './Excerpt';

interface EntryRowProps {
  entry: StoredEntry;
  query?: string;
}

export const EntryRow = ({ entry, query = '' }: EntryRowProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const { localDate, deeds } = entry;
  const date = useHijri().dayAndMonth(localDate);
  const categories = DEED_CATEGORIES.filter(category =>
    deeds.some(deed => deed.category === category),
  );

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={format.fullDate(localDate)}
        style={styles.day}
      >
        <Text size="heading" weight="bold" centered maxFontSizeMultiplier={1.3}>
          {format.day(localDate)}
        </Text>
        <Text
          size="caption"
          tone="secondary"
          centered
          maxFontSizeMultiplier={1.3}
        >
          {format.weekday(localDate)}
        </Text>
      </View>
      <View style={styles.texts}>
        <View style={styles.head}>
          <Text size="detail" weight="medium">
            {entry.deviceCopy ? t('diary.deviceCopy', { date }) : date}
          </Text>
          <Points size="detail">
            {t('common.points', { count: entry.totalPoints })}
          </Points>
        </View>
        <Excerpt entry={entry} query={query} />
        <View style={styles.marks}>
          {categories.map(category => (
            <Icon
              key={category}
              name={DEED_ICONS[category].icon}
              tone={DEED_ICONS[category].tone}
              size={16}
            />
          ))}
          {isPending(entry) && (
            <View
              accessible
              role="img"
              aria-label={t('account.pending')}
              style={styles.pending}
            >
              <Icon name="cloud-upload-outline" size={16} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: 12,
  },
  day: {
    minWidth: 56,
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, gap: 2 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  pending: { flexGrow: 1, alignItems: 'flex-end' },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: 2,
  },
}));
