import type { LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { excuseToggled, selectIsExcused } from '../../store/observance';
import { Text } from '../common';
import { type Setting, SettingsGroup } from '../settings/SettingsGroup';

/** The switch applies from `firstNight`, which defaults to tonight. */
export const useExcusedSetting = (firstNight?: LocalDate): Setting => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const night = useAppSelector(state => firstNight ?? state.device.tonight);
  return {
    icon: 'leaf',
    tone: 'teal',
    title: t('ramadan.excused'),
    detail: t('ramadan.excusedText'),
    isOn: useAppSelector(state => selectIsExcused(state, night)),
    onPress: () => dispatch(excuseToggled(night)),
  };
};

export const PrivateRecordNote = () => {
  const { t } = useTranslation();
  return (
    <Text size="caption" tone="secondary">
      {t('ramadan.privateNote')}
    </Text>
  );
};

export const ExcusedSwitch = ({ night }: { night?: LocalDate }) => (
  <SettingsGroup settings={[useExcusedSetting(night)]}>
    <PrivateRecordNote />
  </SettingsGroup>
);
