import type { MonthKey } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { Button } from '../common';

interface NewerMonthLinksProps {
  nextMonth: MonthKey;
  /** Null for the latest entries. */
  onJump: (month: MonthKey | null) => void;
}

/** Heads a list that starts at an earlier month. */
export const NewerMonthLinks = ({
  nextMonth,
  onJump,
}: NewerMonthLinksProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  return (
    <View style={styles.links}>
      <Button
        variant="text"
        size="small"
        icon="arrow-up"
        label={format.monthAndYear(`${nextMonth}-01`)}
        onPress={() => onJump(nextMonth)}
      />
      <Button
        variant="quiet"
        size="small"
        label={t('diary.latest')}
        onPress={() => onJump(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
