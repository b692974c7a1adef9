import type { SacredDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useSacredDates } from '../../hooks/useSacredDates';
import { Tappable } from '../common';
import { SacredDateRow, type SacredDateRowProps } from './SacredDateRow';
import { SightingNote } from './SightingNote';
import { SkyCountdown } from './SkyCountdown';
import { useSacredDateTexts } from './useSacredDateTexts';

const SoonestDate = ({ date, onPress }: SacredDateRowProps) => {
  const { format } = useAppearance();
  const hijri = useHijri();
  const { name, countdown, formatGregorian } = useSacredDateTexts(date);
  return (
    <View role="listitem" style={styles.soonest}>
      <Tappable onPress={onPress}>
        <SkyCountdown
          countdown={countdown}
          title={name}
          detail={format.joinParts([
            hijri.full(date.daytimeDate),
            formatGregorian(format.weekdayAndDate),
          ])}
        />
      </Tappable>
      <SightingNote date={date.daytimeDate} />
    </View>
  );
};

export const UpcomingDates = ({
  onOpen,
}: {
  onOpen: (dates: SacredDate[]) => void;
}) => {
  const { t } = useTranslation();
  const dates = useSacredDates();
  return (
    <View role="list" aria-label={t('calendar.upcoming')} style={styles.list}>
      {dates.map((date, index) => {
        const Item = index === 0 ? SoonestDate : SacredDateRow;
        return (
          <Item key={date.key} date={date} onPress={() => onOpen([date])} />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  soonest: { gap: 12, marginBottom: SPACE.xs },
});
