import type { LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useNightName } from '../../hooks/useNightName';
import { useAppSelector } from '../../hooks/useStore';
import { Text } from '../common';

const MAX_TEXT_SCALE = 1.5;

export const NightTitle = ({ night }: { night: LocalDate }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const { title } = useNightName(night);
  const { today, tonight } = useAppSelector(state => state.device);

  // Between midnight and 04:00 the dates are today's, and the last line names the night's.
  const date = night === tonight ? today : night;
  const lines = title
    ? [title, format.joinParts([hijri.full(date), format.fullDate(date)])]
    : [hijri.full(date), format.fullDate(date)];

  return (
    <View style={styles.lines}>
      <Text
        size="heading"
        weight="bold"
        tone="skyGold"
        centered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {lines[0]}
      </Text>
      <Text
        size={title ? 'caption' : 'detail'}
        tone="onSky"
        centered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {lines[1]}
      </Text>
      {date !== night && (
        <Text size="detail" weight="medium" tone="onSkySoft" centered>
          {t('home.afterMidnight', { date: format.weekdayAndDate(night) })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ lines: { alignSelf: 'stretch' } });
