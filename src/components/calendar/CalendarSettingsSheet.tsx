import {
  addDays,
  addHijriCorrection,
  CORRECTION_DAYS,
  getCorrectionDays,
  type HijriCorrection,
} from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { getCountryName } from '../../i18n/countries';
import { getHijriFormats } from '../../i18n/hijri';
import { ChoiceRow, Sheet, Text } from '../common';
import { type PanelProps, SettingsGroup } from '../settings/SettingsGroup';
import { formatCorrection } from './formatCorrection';

// Shows both of today's Hijri dates, because the app does not know when the sun sets.
const CorrectionRow = ({ days }: Pick<HijriCorrection, 'days'>) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const today = useAppSelector(state => state.device.today);
  const { countryCode, hijriCorrections: stored } = profile;
  const hijriCorrections = addHijriCorrection(stored, {
    countryCode,
    chosenOn: today,
    days,
  });
  const hijri = getHijriFormats({ ...profile, hijriCorrections });
  const evening = t('calendar.correction.fromSunset', {
    date: hijri.dayAndMonth(addDays(today, 1)),
  });
  return (
    <ChoiceRow
      title={hijri.full(today)}
      detail={`${evening}\n${formatCorrection(t, days)}`}
      checked={days === getCorrectionDays(countryCode, Infinity, stored)}
      onPress={() => changeProfile({ hijriCorrections })}
    />
  );
};

export const CalendarSettingsSheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const { profile, changeProfile } = useProfile();
  const today = useAppSelector(state => state.device.today);
  return (
    <Sheet title={t('calendar.settings')} onClose={onClose}>
      <SettingsGroup
        settings={[
          {
            title: t('calendar.showAll'),
            detail: t('calendar.showAllDetail'),
            isOn: profile.showsAllSacredDates,
            onPress: () =>
              changeProfile({
                showsAllSacredDates: !profile.showsAllSacredDates,
              }),
          },
        ]}
      />
      <View>
        <Text role="heading" aria-level={2} weight="medium">
          {t('calendar.correction.title')}
        </Text>
        <Text size="detail" tone="secondary">
          {t('calendar.correction.note', {
            date: format.weekdayAndDate(today),
            country: getCountryName(profile.countryCode, profile.language),
          })}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('calendar.correction.title')}>
        {CORRECTION_DAYS.map(days => (
          <CorrectionRow key={days} days={days} />
        ))}
      </View>
    </Sheet>
  );
};
