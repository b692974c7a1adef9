import { type Deed, getTotalPoints } from '@muhasabah/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Card } from '../common';
import { DeedRow } from './DeedRow';
import { Points } from './Points';

interface DeedsCardProps extends PropsWithChildren {
  deeds: Deed[];
  /** Takes the place of the plain rows while the entry is being edited. */
  rows?: ReactNode[];
}

export const DeedsCard = ({
  deeds,
  rows = deeds.map(deed => <DeedRow key={deed.id} deed={deed} />),
  children,
}: DeedsCardProps) => {
  const { t } = useTranslation();
  return (
    <Card>
      {rows.length > 0 && (
        <>
          <View style={styles.head}>
            <Points weight="medium" tone="text">
              {t('entry.deeds', { count: deeds.length })}
            </Points>
            <Points size="large">
              {t('common.points', { count: getTotalPoints(deeds) })}
            </Points>
          </View>
          <View role="list">{rows}</View>
        </>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
