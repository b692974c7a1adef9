import { subtractHijriYear } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useNight } from '../../hooks/useNight';
import { useAppSelector } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import { Caption, Tappable } from '../common';
import { EntryRow } from './EntryRow';

export const LastYearCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const night = useAppSelector(({ profile, device }) =>
    subtractHijriYear(profile, device.tonight),
  );
  const [entry] = useNight(night).entries;
  return (
    entry && (
      <Tappable
        onPress={() =>
          navigation.navigate('Entry', { entryKey: getEntryKey(entry) })
        }
        style={styles.card}
      >
        <Caption>{t('lookBack.lastYear')}</Caption>
        <EntryRow entry={entry} />
      </Tappable>
    )
  );
};

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
