import type { LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useIntention } from '../../hooks/useIntention';
import { Icon, Text, UserText } from '../common';

/** Recalls, in the editor, the intention written the night before. */
export const IntentionRecall = ({ night }: { night: LocalDate }) => {
  const { t } = useTranslation();
  const intention = useIntention(night);
  return (
    !!intention && (
      <View style={styles.row}>
        <Icon name="weather-sunset-up" tone="gold" size={22} />
        <View style={styles.texts}>
          <Text size="caption" tone="secondary">
            {t('entry.recalledIntention')}
          </Text>
          <UserText text={intention} size="detail" />
        </View>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginVertical: -SPACE.xs,
  },
  texts: { flex: 1 },
});
