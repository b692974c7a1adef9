import { LIMITS } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { type ImportPlan, OMISSIONS } from '../../store/files/import';
import { Notice, Text } from '../common';
import { CountList, FileSummary } from './FileSummary';
import { PreviewSheet } from './PreviewSheet';

interface ImportSheetProps {
  plan: ImportPlan;
  onConfirm: () => void;
  onClose: () => void;
}

export const ImportSheet = ({ plan, onConfirm, onClose }: ImportSheetProps) => {
  const { t } = useTranslation();
  return (
    <PreviewSheet
      title={t(`backup.import.titles.${plan.kind}`)}
      confirmButton={
        plan.dates && {
          icon: 'tray-arrow-down',
          label: t('backup.import.confirm'),
        }
      }
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {plan.dates ? (
        <FileSummary
          entryCount={plan.entries.getItemCount()}
          dates={plan.dates}
        />
      ) : (
        <Notice text={t('backup.import.nothingNew')} />
      )}
      <CountList
        lines={[{ label: t('backup.import.split'), count: plan.splitCount }]}
      />
      <CountList
        caption={t('backup.import.leftBehind')}
        lines={OMISSIONS.map(omission => ({
          label: t(`backup.import.omissions.${omission}`, {
            limit: LIMITS.nightEntries,
          }),
          count: plan.omissions[omission] ?? 0,
        }))}
      />
      <Text size="detail" tone="secondary">
        {t(
          plan.kind === 'daylio'
            ? 'backup.import.notesOnly'
            : 'backup.import.textOnly',
        )}
      </Text>
    </PreviewSheet>
  );
};
