import type { Deed } from '@muhasabah/core';
import { View } from 'react-native';
import { getDailyPrayers } from '../../utils/standardDeeds';
import { Card } from '../common';
import { DeedRow } from './DeedRow';
import { DeedsTotal } from './DeedsTotal';
import { PrayersItem } from './PrayersItem';

export const DeedsCard = ({ deeds }: { deeds: Deed[] }) => {
  const prayers = getDailyPrayers(deeds);
  return (
    <Card>
      <View role="list">
        {prayers.length > 0 && <PrayersItem prayers={prayers} />}
        {deeds
          .filter(deed => !prayers.includes(deed))
          .map(deed => (
            <DeedRow key={deed.id} deed={deed} />
          ))}
      </View>
      <DeedsTotal deeds={deeds} />
    </Card>
  );
};
