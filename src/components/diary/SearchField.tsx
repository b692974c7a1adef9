import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { Icon, IconButton, TextBox } from '../common';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export const SearchField = ({ query, onChange }: SearchFieldProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextBox
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_QUERY_LENGTH}
        label={t('diary.searchHint')}
        placeholder={t('diary.searchHint')}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" size={22} />
      </View>
      {!!query && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            label={t('diary.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: TOUCH_TARGET },
  icon: { position: 'absolute', start: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
