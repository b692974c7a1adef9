import { matchesSearch } from '@muhasabah/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import { COUNTRY_CODES, countryName, countryNames } from '../../i18n/countries';
import { ChoiceRow, EmptyState, Sheet, TextBox } from '../common';
import type { PanelProps } from './SettingsGroup';

export const CountrySheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const { language, countryCode: chosen } = profile;
  const [query, setQuery] = useState('');

  const codes = useMemo(() => {
    const collator = new Intl.Collator(language);
    const others = COUNTRY_CODES.filter(code => code !== chosen).sort((a, b) =>
      collator.compare(countryName(a, language), countryName(b, language)),
    );
    return [chosen, ...others];
  }, [chosen, language]);

  const matches = codes.filter(code =>
    matchesSearch(
      query,
      [...countryNames(code, language), ...countryNames(code, 'en')].join(' '),
    ),
  );

  const handleChoose = (countryCode: string) => {
    changeProfile({ countryCode });
    onClose();
  };

  return (
    <Sheet title={t('profile.country')} variant="list" onClose={onClose}>
      <TextBox
        label={t('profile.countrySearch')}
        placeholder={t('profile.countrySearch')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        style={styles.search}
      />
      <FlatList
        data={matches}
        keyExtractor={code => code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="earth" text={t('profile.countryNone')} />
        }
        renderItem={({ item: code }) => (
          <ChoiceRow
            title={countryName(code, language)}
            checked={code === chosen}
            onPress={() => handleChoose(code)}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.md },
  list: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
