import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import {
  COUNTRY_CODES,
  getCountryName,
  searchCountries,
} from '../../i18n/countries';
import {
  ChoiceRow,
  EmptyState,
  Sheet,
  type SheetHandle,
  TextBox,
} from '../common';
import type { PanelProps } from './SettingsGroup';

export const CountrySheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const { language, countryCode: chosen } = profile;
  const [query, setQuery] = useState('');
  const sheet = useRef<SheetHandle>(null);

  const codes = useMemo(() => {
    const collator = new Intl.Collator(language);
    const others = COUNTRY_CODES.filter(code => code !== chosen).sort((a, b) =>
      collator.compare(
        getCountryName(a, language),
        getCountryName(b, language),
      ),
    );
    return [chosen, ...others];
  }, [chosen, language]);

  const handleChoose = (countryCode: string) =>
    sheet.current?.close(() => changeProfile({ countryCode }));

  return (
    <Sheet
      ref={sheet}
      title={t('profile.country')}
      variant="list"
      onClose={onClose}
    >
      <TextBox
        label={t('profile.countrySearch')}
        placeholder={t('profile.countrySearch')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        style={styles.search}
      />
      <FlatList
        data={searchCountries(codes, query)}
        keyExtractor={code => code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="earth" text={t('profile.countryNone')} />
        }
        renderItem={({ item: code }) => (
          <ChoiceRow
            title={getCountryName(code, language)}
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
