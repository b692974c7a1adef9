import { getHijriMonthRange, RAMADAN } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHijri } from '../../hooks/useHijri';
import { useProfile } from '../../hooks/useProfile';
import { Card, Row } from '../common';

export const RamadanLink = ({ hijriYear }: { hijriYear: number }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hijri = useHijri();
  const { from } = getHijriMonthRange(useProfile().profile, {
    year: hijriYear,
    month: RAMADAN,
  });
  return (
    <Card variant="rows">
      <Row
        icon="star-crescent"
        tone="gold"
        title={t('ramadan.title')}
        detail={hijri.monthAndYear(from)}
        onPress={() => navigation.navigate('Ramadan', { hijriYear })}
      />
    </Card>
  );
};
