import type { SacredDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { Card, Row, Text } from '../common';
import { CountdownPill } from './CountdownPill';
import { SACRED_DATE_ICONS } from './sacredDateIcons';
import { useSacredDateTexts } from './useSacredDateTexts';

const DaysLeft = ({ count }: { count: number }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  return (
    <View style={styles.daysLeft}>
      <Text size="heading" weight="bold" centered>
        {format.number(count)}
      </Text>
      <Text size="caption" tone="secondary" centered>
        {t('calendar.dayUnit', { count })}
      </Text>
    </View>
  );
};

export interface SacredDateRowProps {
  date: SacredDate;
  onPress: () => void;
}

export const SacredDateRow = ({ date, onPress }: SacredDateRowProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const { name, countdown, formatStart } = useSacredDateTexts(date);
  const remaining =
    date.daysLeft === 0 ? (
      <CountdownPill text={countdown} />
    ) : (
      <DaysLeft count={date.daysLeft} />
    );
  return (
    <Card role="listitem" variant="rows">
      <Row
        {...SACRED_DATE_ICONS[date.key]}
        title={name}
        detail={
          <Text size="caption" tone="secondary">
            {t('calendar.pair', {
              first: hijri.dayAndMonth(date.daytimeDate),
              second: formatStart(format.dayAndMonth),
            })}
          </Text>
        }
        end={date.daysLeft < 0 ? undefined : remaining}
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ daysLeft: { minWidth: 36 } });
