import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { useAppSelector } from '../../hooks/useStore';
import type { RestoreChoices } from '../../store/files/restore';
import type { RestorePlan } from '../../store/files/restorePlan';
import { Notice, Text } from '../common';
import { type Setting, SettingsGroup } from '../settings/SettingsGroup';
import { CountList, FileSummary } from './FileSummary';
import { PreviewSheet } from './PreviewSheet';

interface RestoreSheetProps {
  plan: RestorePlan;
  onConfirm: (choices: RestoreChoices) => void;
  onClose: () => void;
}

const COUNTED_OUTCOMES = ['added', 'updated', 'unchanged'] as const;

export const RestoreSheet = ({
  plan,
  onConfirm,
  onClose,
}: RestoreSheetProps) => {
  const { t } = useTranslation();
  const isOnboarded = useAppSelector(state => state.profile.profileComplete);
  // What the user has deleted or chosen stays, unless they switch its restore on.
  const [choices, setChoices] = useState<RestoreChoices>({
    deleted: false,
    damaged: true,
    preferences: !isOnboarded,
  });

  const createSwitch = (
    name: keyof RestoreChoices,
    icon: IconName,
    detail: string,
  ): Setting => ({
    icon,
    title: t(`backup.choices.${name}`),
    detail,
    isOn: choices[name],
    onPress: () => setChoices({ ...choices, [name]: !choices[name] }),
  });
  const formatCount = (count: number) => t('backup.entries', { count });

  const { added, updated, unchanged, deleted, damaged } = plan.counts;
  const switches = [
    deleted > 0 &&
      createSwitch('deleted', 'delete-restore', formatCount(deleted)),
    damaged > 0 && createSwitch('damaged', 'bandage', formatCount(damaged)),
    !!plan.preferences &&
      createSwitch('preferences', 'cog-outline', t('backup.preferences')),
  ].filter(setting => setting !== false);
  const hasAdditions = added + updated > 0 || !!plan.observance;
  const hasOffer = hasAdditions || switches.length > 0;

  return (
    <PreviewSheet
      title={t('backup.previewTitle')}
      confirmButton={
        hasOffer
          ? {
              icon: 'backup-restore',
              label: t('backup.confirm'),
              disabled: !hasAdditions && !switches.some(({ isOn }) => isOn),
            }
          : null
      }
      onConfirm={() => onConfirm(choices)}
      onClose={onClose}
    >
      {plan.dates && (
        <FileSummary
          entryCount={added + updated + unchanged + deleted + damaged}
          dates={plan.dates}
        />
      )}
      <CountList
        lines={COUNTED_OUTCOMES.map(outcome => ({
          label: t(`backup.outcomes.${outcome}`),
          count: plan.counts[outcome],
        }))}
      />
      {plan.observance && (
        <Text size="detail" tone="secondary">
          {t('backup.observance')}
        </Text>
      )}
      {switches.length > 0 && <SettingsGroup settings={switches} />}
      {!hasOffer && <Notice text={t('backup.nothingNew')} />}
    </PreviewSheet>
  );
};
