import type { LocalDate } from '@muhasabah/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useNight } from '../../hooks/useNight';
import { useNightName } from '../../hooks/useNightName';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasEveningBegun } from '../../store/nights';
import { selectIsExcused } from '../../store/observance';
import { SkyCard, Star } from '../common';
import { EidLanterns } from '../ramadan/EidLanterns';
import { NightActions } from './NightActions';
import { NightTitle } from './NightTitle';
import { PointsRing } from './PointsRing';
import { PointsSheet } from './PointsSheet';

interface TonightCardProps {
  night: LocalDate;
  /** Shown beside the ring. */
  nightSwitch?: ReactNode;
}

/** From the evening before Eid until the end of its own night. */
const useIsEid = (night: LocalDate): boolean => {
  const { key, eidGreeting } = useNightName(night);
  const hasBegun = useAppSelector(state => selectHasEveningBegun(state, night));
  const isEve = key === 'eveOfEidAlFitr' || key === 'eveOfEidAlAdha';
  return eidGreeting !== null || (isEve && hasBegun);
};

export const TonightCard = ({ night, nightSwitch }: TonightCardProps) => {
  const { quietMode, dailyGoal } = useAppSelector(state => state.profile);
  const isExcused = useAppSelector(state => selectIsExcused(state, night));
  const isEid = useIsEid(night);
  const { totalPoints } = useNight(night);
  const [showsPoints, setShowsPoints] = useState(false);

  return (
    <SkyCard variant={isEid ? 'eid' : 'night'} style={styles.card}>
      {isEid && <EidLanterns />}
      <NightTitle night={night} />
      <View style={styles.ringRow}>
        {quietMode ? (
          <Star size={96} tone="skyGold" />
        ) : (
          <PointsRing
            points={totalPoints}
            goal={isExcused ? null : dailyGoal}
            onPress={() => setShowsPoints(true)}
          />
        )}
        {nightSwitch}
      </View>
      <NightActions night={night} />
      {showsPoints && (
        <PointsSheet night={night} onClose={() => setShowsPoints(false)} />
      )}
    </SkyCard>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.md },
  ringRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginVertical: SPACE.xs,
  },
});
