import type { SacredDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { Sheet, Text } from '../common';
import { SightingNote } from './SightingNote';
import { SkyCountdown } from './SkyCountdown';
import { useSacredDateTexts } from './useSacredDateTexts';

const Description = ({
  date,
  isNamed,
}: {
  date: SacredDate;
  isNamed: boolean;
}) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const { name, countdown, formatGregorian } = useSacredDateTexts(date);
  return (
    // Focusable, so that a keyboard can scroll a sheet of nothing but text.
    <View tabIndex={0} style={styles.description}>
      {isNamed && (
        <Text role="heading" size="heading" weight="bold">
          {name}
        </Text>
      )}
      <SkyCountdown
        countdown={countdown}
        title={hijri.full(date.daytimeDate)}
        detail={formatGregorian(format.fullDate)}
      />
      <Text>{t(`calendar.about.${date.key}`)}</Text>
    </View>
  );
};

interface SacredDateSheetProps {
  /** More than one where they begin on the same day. With none, the sheet is closed. */
  dates: SacredDate[];
  onClose: () => void;
}

export const SacredDateSheet = ({ dates, onClose }: SacredDateSheetProps) => {
  const { t } = useTranslation();
  const [first] = dates;
  return (
    first && (
      <Sheet title={t(first.nameKey)} onClose={onClose}>
        {dates.map(date => (
          <Description key={date.key} date={date} isNamed={date !== first} />
        ))}
        <SightingNote date={first.daytimeDate} />
      </Sheet>
    )
  );
};

const styles = StyleSheet.create({ description: { gap: SPACE.md } });
