import type { LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useNightName } from '../../hooks/useNightName';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasEveningBegun } from '../../store/nights';
import { Text } from '../common';

const MAX_TEXT_SCALE = 1.5;

export const NightTitle = ({ night }: { night: LocalDate }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const { titleParts, key, ramadanNight } = useNightName(night);
  const { today, tonight } = useAppSelector(state => state.device);
  const hasBegun = useAppSelector(state => selectHasEveningBegun(state, night));

  // Between midnight and 04:00 the dates are today's, and the last line names the night's.
  const date = night === tonight ? today : night;
  const name = titleParts.at(-1);
  const isAhead = !hasBegun && !!(key ?? ramadanNight);
  const overline = format.joinParts([
    isAhead && t('home.thisEvening'),
    ...titleParts.slice(0, -1),
  ]);
  const lineProps = { centered: true, maxFontSizeMultiplier: MAX_TEXT_SCALE };

  return (
    <View style={styles.lines}>
      {!!overline && (
        <Text {...lineProps} size="detail" weight="medium" tone="skyGold">
          {overline}
        </Text>
      )}
      <Text {...lineProps} size="large" weight="bold" tone="skyGold">
        {name ?? hijri.full(date)}
      </Text>
      <Text {...lineProps} size={name ? 'caption' : 'detail'} tone="onSky">
        {format.joinParts([name && hijri.full(date), format.fullDate(date)])}
      </Text>
      {date !== night && (
        <Text {...lineProps} size="detail" weight="medium" tone="onSkySoft">
          {t('home.afterMidnight', { weekday: format.longWeekday(night) })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ lines: { alignSelf: 'stretch' } });
