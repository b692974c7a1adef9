import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { hijriFormatsFor } from '../../i18n/hijri';
import { ChoiceRow, Sheet, Text } from '../common';
import { type PanelProps, SettingsGroup } from '../settings/SettingsGroup';
import { correctionName } from './correctionName';

const CORRECTIONS = [-2, -1, 0, 1, 2] as const;

export const CalendarSettingsSheet = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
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
          {t('calendar.correction.note')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('calendar.correction.title')}>
        {CORRECTIONS.map(hijriCorrection => (
          <ChoiceRow
            key={hijriCorrection}
            title={hijriFormatsFor({ ...profile, hijriCorrection }).full(today)}
            detail={correctionName(t, hijriCorrection)}
            checked={hijriCorrection === profile.hijriCorrection}
            onPress={() => changeProfile({ hijriCorrection })}
          />
        ))}
      </View>
    </Sheet>
  );
};
