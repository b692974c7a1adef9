import { addDays, getHijriMonthRange, RAMADAN } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectEidWeekYear } from '../../store/diary/ramadan';
import { formatRange } from '../../utils/periods';
import { SkyCard, Text } from '../common';
import { EidLanterns } from './EidLanterns';

/** Greets the user in the week of Eid, and otherwise gives the month's dates. */
export const RamadanBanner = ({ hijriYear }: { hijriYear: number }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const { profile } = useProfile();
  const isEid = useAppSelector(selectEidWeekYear) === hijriYear;
  const month = getHijriMonthRange(profile, {
    year: hijriYear,
    month: RAMADAN,
  });
  const eidDate = addDays(month.to, 1);
  const greeting = t('calendar.eidGreetings.eidAlFitr');
  const name = profile.displayName;

  const { title, detail } = isEid
    ? {
        title: name ? t('ramadan.greeting', { greeting, name }) : greeting,
        detail: format.joinParts([
          hijri.full(eidDate),
          format.weekdayAndDate(eidDate),
        ]),
      }
    : {
        title: hijri.monthAndYear(month.from),
        detail: formatRange(month, format.shortDate),
      };

  return (
    <SkyCard variant={isEid ? 'eid' : 'night'}>
      {isEid && <EidLanterns />}
      <View style={styles.texts}>
        <Text
          role="heading"
          aria-level={2}
          size="title"
          weight="bold"
          tone="skyGold"
          centered
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        <Text size="detail" tone="onSky" centered>
          {detail}
        </Text>
      </View>
    </SkyCard>
  );
};

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch', marginHorizontal: -SPACE.sm },
});
