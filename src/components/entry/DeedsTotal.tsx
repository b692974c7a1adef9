import { type Deed, getTotalPoints } from '@muhasabah/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { Points } from './Points';

interface DeedsTotalProps {
  deeds: Deed[];
  /** Replaces the number of deeds at the start of the line. */
  action?: ReactNode;
}

export const DeedsTotal = ({ deeds, action }: DeedsTotalProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isQuiet = useAppSelector(state => state.profile.quietMode);
  if (isQuiet && !action) {
    return null;
  }
  return (
    <View style={styles.line}>
      {action ?? (
        <Points size="detail" weight="regular" tone="secondary">
          {t('entry.deeds', { count: deeds.length })}
        </Points>
      )}
      <Points size="heading">
        {t('common.points', { count: getTotalPoints(deeds) })}
      </Points>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: TOUCH_TARGET + SPACE.xs,
    marginBottom: -12,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
