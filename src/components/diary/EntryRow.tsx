import type { LocalDate, SearchTerm } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, type Tone } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useNightName } from '../../hooks/useNightName';
import { useAppSelector } from '../../hooks/useStore';
import { isPending, type StoredEntry } from '../../store/diary/storedEntry';
import { selectHasUnsavedChanges } from '../../store/drafts/unsaved';
import { Card, Icon, Text } from '../common';
import { Excerpt } from './Excerpt';

const MAX_TILE_TEXT_SCALE = 1.3;

const DayTile = ({ date }: { date: LocalDate }) => {
  const { format } = useAppearance();
  const styles = useStyles();
  const look = {
    tone: 'secondary',
    centered: true,
    maxFontSizeMultiplier: MAX_TILE_TEXT_SCALE,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={format.fullDate(date)}
      style={styles.day}
    >
      <Text {...look} weight="bold">
        {format.day(date)}
      </Text>
      <Text {...look} size="caption">
        {format.weekday(date)}
      </Text>
    </View>
  );
};

interface MarkProps {
  icon: IconName;
  tone?: Tone;
  label: string;
}

const IconMark = ({ icon, tone, label }: MarkProps) => (
  <View accessible role="img" aria-label={label}>
    <Icon name={icon} tone={tone} size={18} />
  </View>
);

const TextMark = ({ icon, label }: MarkProps) => {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} tone="brand" size={16} />
      <Text size="caption" weight="medium" tone="brand" style={styles.fill}>
        {label}
      </Text>
    </View>
  );
};

interface EntryRowProps {
  entry: StoredEntry;
  /** Marked in the excerpt. */
  terms?: SearchTerm[];
}

export const EntryRow = ({ entry, terms = [] }: EntryRowProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const hijri = useHijri();
  const isQuiet = useAppSelector(state => state.profile.quietMode);
  const hasUnsavedChanges = useAppSelector(state =>
    selectHasUnsavedChanges(state, entry.id),
  );
  const nightName = useNightName(entry.localDate).name;
  const date = nightName ?? hijri.dayAndMonth(entry.localDate);
  const title = entry.deviceCopy ? t('diary.deviceCopy', { date }) : date;
  const details = format.joinParts([
    title,
    !isQuiet &&
      entry.totalPoints > 0 &&
      t('common.points', { count: entry.totalPoints }),
  ]);

  return (
    <Card style={styles.card}>
      <DayTile date={entry.localDate} />
      <View style={styles.texts}>
        <Excerpt entry={entry} terms={terms} />
        <View style={styles.line}>
          {nightName && <Icon name="weather-night" tone="gold" size={16} />}
          <Text size="caption" tone="secondary" style={styles.fill}>
            {nightName ? (
              <Text size="caption" weight="medium" tone="gold">
                {title}
              </Text>
            ) : (
              title
            )}
            {details.slice(title.length)}
          </Text>
          {isPending(entry) && (
            <IconMark
              icon="cloud-upload-outline"
              label={t('account.pending')}
            />
          )}
          {entry.favourite && (
            <IconMark icon="star" tone="gold" label={t('diary.starred')} />
          )}
        </View>
        {entry.otherVersions.length > 0 && (
          <TextMark icon="file-compare" label={t('diary.hasOtherVersion')} />
        )}
        {hasUnsavedChanges && (
          <TextMark icon="pencil-outline" label={t('entry.unsaved')} />
        )}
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
    minWidth: 52,
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
}));
