import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useLoaded } from '../../hooks/useLoaded';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { findAdjacentKeys } from '../../store/diary/adjacentKeys';
import { type EntryKey, getEntryKey, getKeyDate } from '../../store/diary/keys';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { setFavourite } from '../../store/diary/thunks';
import { Icon, IconButton, Notice, Tappable, Text } from '../common';

const SIDES = {
  older: { icon: 'chevron-left', labelKey: 'diary.previousEntry' },
  newer: { icon: 'chevron-right', labelKey: 'diary.nextEntry' },
} as const;

interface EntryLinkProps {
  side: keyof typeof SIDES;
  entryKey?: EntryKey;
}

const EntryLink = ({ side, entryKey }: EntryLinkProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const navigation = useNavigation<ScreenProps<'Entry'>['navigation']>();
  const { icon, labelKey } = SIDES[side];
  const date = entryKey && format.dayAndMonth(getKeyDate(entryKey));
  return (
    <Tappable
      repeatable
      aria-label={format.joinParts([t(labelKey), date])}
      disabled={!entryKey}
      onPress={() => navigation.setParams({ entryKey })}
      style={[styles.link, styles[side]]}
    >
      <Icon name={icon} tone={entryKey ? 'brand' : 'secondary'} />
      <Text
        size="detail"
        weight="medium"
        tone="brand"
        maxFontSizeMultiplier={1.3}
        style={styles.date}
      >
        {date}
      </Text>
    </Tappable>
  );
};

/** The star, between the ways to the previous and the next entry. */
export const ReaderBar = ({ entry }: { entry: StoredEntry }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const starTask = useTask();
  const key = getEntryKey(entry);
  const { value: adjacentKeys } = useLoaded(
    useCallback(() => dispatch(findAdjacentKeys(key)), [dispatch, key]),
    useAppSelector(state => state.diary.revision),
  );
  return (
    <>
      {starTask.hasFailed && (
        <Notice variant="error" text={t('common.failed')} />
      )}
      <View style={styles.bar}>
        <EntryLink side="older" entryKey={adjacentKeys?.older} />
        <IconButton
          variant="round"
          icon={entry.favourite ? 'star' : 'star-outline'}
          tone={entry.favourite ? 'gold' : 'secondary'}
          label={t('diary.star')}
          checked={entry.favourite}
          onPress={() =>
            starTask.run(() => dispatch(setFavourite(key, !entry.favourite)))
          }
        />
        <EntryLink side="newer" entryKey={adjacentKeys?.newer} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginVertical: -SPACE.xs,
  },
  link: { flex: 1, alignItems: 'center' },
  older: { flexDirection: 'row' },
  newer: { flexDirection: 'row-reverse' },
  date: { flexShrink: 1 },
});
