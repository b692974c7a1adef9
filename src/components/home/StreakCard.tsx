import { addDays, getLiveStreak, type LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { getKeysBetween } from '../../store/diary/keys';
import { Card, Icon, Row, Text } from '../common';

const DAYS_BACK = [6, 5, 4, 3, 2, 1, 0];

const NightDot = ({
  night,
  isTonight,
}: {
  night: LocalDate;
  isTonight: boolean;
}) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const isKept = useAppSelector(
    state => getKeysBetween(state.diary.keys, night, night).length > 0,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t(isKept ? 'home.nightKept' : 'home.nightEmpty', {
        date: format.weekdayAndDate(night),
      })}
      style={styles.night}
    >
      <View
        style={[styles.dot, isTonight && styles.tonight, isKept && styles.kept]}
      >
        {isKept && <Icon name="check" tone="onBrand" size={18} />}
      </View>
      <Text size="caption" tone="secondary" centered>
        {format.weekdayLetter(night)}
      </Text>
    </View>
  );
};

export const StreakCard = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const streak = useAppSelector(state => state.streak);
  const tonight = useAppSelector(state => state.device.tonight);
  return (
    <Card variant="rows">
      <Row
        icon="moon-waning-crescent"
        tone="gold"
        title={t('home.streak', { count: getLiveStreak(streak, tonight) })}
        detail={
          streak.longest
            ? t('home.longest', { count: streak.longest })
            : t('home.firstNight')
        }
      />
      <View style={styles.week}>
        {DAYS_BACK.map(back => (
          <NightDot
            key={back}
            night={addDays(tonight, -back)}
            isTonight={back === 0}
          />
        ))}
      </View>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    paddingBottom: 12,
  },
  night: { alignItems: 'center', gap: SPACE.xs },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.inset,
  },
  tonight: { borderWidth: 2, borderColor: colors.brand },
  kept: { backgroundColor: colors.brand },
}));
