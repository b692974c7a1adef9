import { DEED_CATEGORIES, type DeedCategory } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DEED_ICONS } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import type { Search } from '../../store/search/thunks';
import { Chip, ChipGroup, ChoiceSheet } from '../common';

/** The categories with a chip of their own, and the screen width from which it fits in one row. */
const CHIP_MIN_WIDTHS: [DeedCategory, number][] = [
  ['salah', 290],
  ['sadaqah', 360],
];

interface FilterChipsProps {
  search: Search;
  onChange: (change: Partial<Search>) => void;
}

export const FilterChips = ({ search, onChange }: FilterChipsProps) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const chipCategories = CHIP_MIN_WIDTHS.filter(
    ([, minWidth]) => width / fontScale >= minWidth,
  ).map(([category]) => category);
  // A category from the sheet takes the last chip, so the active filter always shows.
  const shownCategories =
    search.category && !chipCategories.includes(search.category)
      ? [...chipCategories.slice(0, -1), search.category]
      : chipCategories;

  return (
    <ChipGroup role="group" aria-label={t('diary.filters')}>
      <Chip
        role="checkbox"
        icon="star"
        tone="gold"
        label={t('diary.starred')}
        checked={search.starredOnly}
        onPress={() => onChange({ starredOnly: !search.starredOnly })}
        style={styles.chip}
      />
      {shownCategories.map(category => (
        <Chip
          key={category}
          role="checkbox"
          label={t(`entry.categories.${category}`)}
          checked={category === search.category}
          onPress={() =>
            onChange({
              category: category === search.category ? null : category,
            })
          }
          style={styles.chip}
        />
      ))}
      <Chip
        label={t('diary.more')}
        endIcon="chevron-down"
        onPress={() => setSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <ChoiceSheet<DeedCategory | null>
          title={t('diary.filter')}
          choices={[
            {
              value: null,
              title: t('diary.anyCategory'),
              icon: 'shape-outline',
            },
            ...DEED_CATEGORIES.map(value => ({
              value,
              title: t(`entry.categories.${value}`),
              icon: DEED_ICONS[value].icon,
            })),
          ]}
          chosen={search.category}
          onChoose={category => onChange({ category })}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </ChipGroup>
  );
};

const styles = StyleSheet.create({
  chip: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm },
});
