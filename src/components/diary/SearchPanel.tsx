import { DEED_CATEGORIES } from '@muhasabah/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEED_ICONS } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import type { Search } from '../../hooks/useDiarySearch';
import { Caption, IconButton, TextBox } from '../common';

interface SearchPanelProps {
  search: Search;
  onChange: (search: Search) => void;
}

export const SearchPanel = memo(({ search, onChange }: SearchPanelProps) => {
  const { t } = useTranslation();
  return (
    <>
      <TextBox
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        label={t('diary.searchHint')}
        placeholder={t('diary.searchHint')}
        value={search.query}
        onChangeText={query => onChange({ ...search, query })}
      />
      <View role="group" aria-label={t('diary.filter')} style={styles.filters}>
        {DEED_CATEGORIES.map(category => {
          const isChosen = category === search.category;
          return (
            <IconButton
              key={category}
              {...DEED_ICONS[category]}
              variant={isChosen ? 'primary' : 'round'}
              checked={isChosen}
              label={t(`entry.categories.${category}`)}
              onPress={() =>
                onChange({ ...search, category: isChosen ? null : category })
              }
            />
          );
        })}
      </View>
      {search.category && (
        <Caption>{t(`entry.categories.${search.category}`)}</Caption>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    maxWidth: 360,
  },
});
