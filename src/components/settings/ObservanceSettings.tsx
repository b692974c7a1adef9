import { getLatestRamadanYear } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { PrivateRecordNote, useExcusedSetting } from '../ramadan/ExcusedSwitch';
import { MissedFastsSheet } from '../ramadan/MissedFastsSheet';
import { useMakeUpFasts } from '../ramadan/useMakeUpFasts';
import { type PanelProps, SettingsGroup } from './SettingsGroup';

const LatestMissedFastsSheet = ({ onClose }: PanelProps) => {
  const hijriYear = useAppSelector(({ profile, device }) =>
    getLatestRamadanYear(profile, device.tonight),
  );
  return <MissedFastsSheet hijriYear={hijriYear} onClose={onClose} />;
};

export const ObservanceSettings = () => {
  const { t } = useTranslation();
  const excused = useExcusedSetting();
  const { status } = useMakeUpFasts();
  return (
    <SettingsGroup
      caption={t('settings.observance')}
      settings={[
        excused,
        {
          icon: 'sprout',
          tone: 'success',
          title: t('ramadan.makeUp.title'),
          detail: status,
          Panel: LatestMissedFastsSheet,
        },
      ]}
    >
      <PrivateRecordNote />
    </SettingsGroup>
  );
};
