import { addDays, type LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useOpenNight } from '../../hooks/useOpenNight';
import { useAppSelector } from '../../hooks/useStore';
import { selectStreakStatus } from '../../store/nights';
import { Card, Row } from '../common';
import { NightDot } from './NightDot';

const WEEK_LENGTH = 7;

/** Quiet mode keeps the dots, which open the nights, and hides the counts. */
export const StreakCard = ({ currentNight }: { currentNight: LocalDate }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { openNight, entryChooser } = useOpenNight();
  const tonight = useAppSelector(state => state.device.tonight);
  const isQuiet = useAppSelector(state => state.profile.quietMode);
  const { longest, lastDate } = useAppSelector(state => state.streak);
  const { count, needsLastNight } = useAppSelector(
    selectStreakStatus,
    shallowEqual,
  );

  const getDetail = () => {
    if (isQuiet) {
      return t('home.tapNight');
    }
    if (needsLastNight) {
      return t('home.lastNightOpen');
    }
    if (longest === 0) {
      return t('home.firstNight');
    }
    return lastDate === currentNight
      ? t('home.longest', { count: longest })
      : t('home.tapNight');
  };

  // Seven touch targets do not fit a 320-point screen.
  const dotCount = Math.min(
    WEEK_LENGTH,
    Math.floor((width - 2 * SPACE.lg) / TOUCH_TARGET),
  );
  const nights = Array.from({ length: dotCount }, (_, index) =>
    addDays(tonight, index + 1 - dotCount),
  );

  return (
    <Card variant="rows">
      <Row
        icon="moon-waning-crescent"
        tone="gold"
        title={isQuiet ? t('home.recentNights') : t('home.streak', { count })}
        detail={getDetail()}
      />
      <View style={styles.week}>
        {nights.map(night => (
          <NightDot
            key={night}
            night={night}
            isCurrent={night === currentNight}
            onPress={() => openNight(night)}
          />
        ))}
      </View>
      {entryChooser}
    </Card>
  );
};

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
});
