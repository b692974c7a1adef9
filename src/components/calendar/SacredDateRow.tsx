import type { SacredDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { Card, Icon, Row, Tappable, Text } from '../common';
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
  const { format } = useAppearance();
  const hijri = useHijri();
  const { name, countdown, formatGregorian } = useSacredDateTexts(date);
  const { icon, tone } = SACRED_DATE_ICONS[date.key];
  const detail = (
    <Text size="caption" tone="secondary">
      {format.joinParts([
        hijri.dayAndMonth(date.daytimeDate),
        formatGregorian(format.dayAndMonth),
      ])}
    </Text>
  );

  if (date.isHistorical) {
    return (
      <View role="listitem">
        <Tappable onPress={onPress} style={styles.minorRow}>
          <View style={styles.minorIcon}>
            <Icon name={icon} size={18} />
          </View>
          <View style={styles.minorTexts}>
            <Text size="detail" tone="secondary">
              {format.joinParts([name, date.status !== 'past' && countdown])}
            </Text>
            {detail}
          </View>
        </Tappable>
      </View>
    );
  }

  const remaining =
    date.status === 'upcoming' ? (
      <DaysLeft count={date.daysLeft} />
    ) : (
      <CountdownPill text={countdown} />
    );
  return (
    <Card role="listitem" variant="rows">
      <Row
        icon={icon}
        tone={tone}
        title={name}
        detail={detail}
        end={date.status === 'past' ? undefined : remaining}
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  daysLeft: { minWidth: 36 },
  minorRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
  },
  minorIcon: { width: 40, alignItems: 'center' },
  minorTexts: { flex: 1 },
});
