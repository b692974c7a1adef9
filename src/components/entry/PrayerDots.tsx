import { DAILY_PRAYERS, type Deed, type FoundDeed } from '@muhasabah/core';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { createStandardDeed, getDeedKey } from '../../utils/standardDeeds';
import { Tappable } from '../common';
import { LabelledDot } from './LabelledDot';

interface PrayerDotsProps {
  prayers: Deed[];
  /** Makes each dot a checkbox. */
  onToggle?: (prayer: FoundDeed) => void;
}

export const PrayerDots = ({ prayers, onToggle }: PrayerDotsProps) => {
  const { language } = useAppearance();
  return (
    <View style={styles.row}>
      {DAILY_PRAYERS.map(name => {
        const prayer = createStandardDeed(name, language);
        const isChecked = prayers.map(getDeedKey).includes(name);
        const dot = (
          <LabelledDot label={prayer.description} checked={isChecked} />
        );
        return onToggle ? (
          <Tappable
            key={name}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onToggle(prayer)}
            style={styles.prayer}
          >
            {dot}
          </Tappable>
        ) : (
          <View key={name} aria-hidden={!isChecked} style={styles.prayer}>
            {dot}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  prayer: { flexGrow: 1, minWidth: '18%' },
});
