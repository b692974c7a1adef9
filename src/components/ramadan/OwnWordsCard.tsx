import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useNightName } from '../../hooks/useNightName';
import { getEntryKey } from '../../store/diary/keys';
import type { Quote } from '../../utils/ramadanQuotes';
import { Caption, Card, Paragraph, Tappable, Text } from '../common';

const QuoteRow = ({ entry, text }: Quote) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const navigation = useNavigation();
  const { ramadanNight: night, name } = useNightName(entry.localDate);
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('Entry', { entryKey: getEntryKey(entry) })
      }
    >
      <Paragraph text={t('ramadan.quote', { text })} />
      <Text size="caption" tone="secondary">
        {format.joinParts([
          night !== null && night > 1 && t('ramadan.night', { night }),
          name,
        ])}
      </Text>
    </Tappable>
  );
};

export const OwnWordsCard = ({ quotes }: { quotes: Quote[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <Caption>{t('ramadan.ownWords')}</Caption>
      {quotes.map((quote, index) => (
        <Fragment key={quote.entry.id}>
          {index > 0 && <View style={styles.divider} />}
          <QuoteRow {...quote} />
        </Fragment>
      ))}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.line },
}));
