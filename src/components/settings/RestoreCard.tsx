import { BackupError } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import {
  planRestore,
  restore,
  type RestorePlan,
} from '../../store/files/restore';
import {
  Card,
  ConfirmDialog,
  Notice,
  ProgressBar,
  Row,
  showToast,
} from '../common';

export const RestoreCard = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { run, progress, hasFailed, error } = useTask();
  const [plan, setPlan] = useState<RestorePlan | null>(null);

  const handlePick = () =>
    run(async onProgress => {
      setPlan(null);
      const file = await files.pick();
      setPlan(file && (await dispatch(planRestore(file, onProgress))));
    });

  return (
    <>
      {hasFailed && (
        <Notice
          variant="error"
          text={t(
            error instanceof BackupError
              ? `backup.problems.${error.problem}`
              : 'backup.unreadable',
          )}
        />
      )}
      {plan?.entries.length === 0 && <Notice text={t('backup.nothingNew')} />}
      {progress > 0 && <ProgressBar progress={progress} />}
      <Card variant="rows">
        <Row
          icon="backup-restore"
          tone="teal"
          title={t('backup.restore')}
          detail={t('backup.restoreDetail')}
          onPress={handlePick}
        />
      </Card>
      {!!plan?.entries.length && (
        <ConfirmDialog
          variant="primary"
          title={t('backup.previewTitle')}
          consequence={t('backup.preview', plan.counts)}
          confirmLabel={t('backup.confirm')}
          onConfirm={async onProgress => {
            await dispatch(restore(plan, onProgress));
            showToast(t('backup.restored'));
          }}
          onClose={() => setPlan(null)}
        />
      )}
    </>
  );
};
