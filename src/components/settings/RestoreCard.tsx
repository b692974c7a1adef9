import { FileError, LIMITS } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { type FilePlan, planFile } from '../../store/files/filePlan';
import { importEntries } from '../../store/files/import';
import { restoreBackup } from '../../store/files/restore';
import type { AsyncThunk } from '../../store/types';
import type { Progress } from '../../utils/steps';
import { Card, Notice, ProgressBar, Row, showToast } from '../common';
import { ImportSheet } from '../files/ImportSheet';
import { RestoreSheet } from '../files/RestoreSheet';

interface RestoreCardProps {
  /** Called once a backup or an import is on disk. */
  onRestored?: () => void;
}

/** Picks a backup or another app's export, previews it, and adds it to the diary. */
export const RestoreCard = ({ onRestored }: RestoreCardProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { run, isBusy, progress, hasFailed, error } = useTask();
  const [stage, setStage] = useState<'reading' | 'writing'>('reading');
  const [plan, setPlan] = useState<FilePlan | null>(null);

  const handlePick = () =>
    run(async onProgress => {
      setStage('reading');
      setPlan(await files.pick(file => dispatch(planFile(file, onProgress))));
    });

  const handleClose = () => setPlan(null);

  const applyPlan = (
    createThunk: (onProgress: Progress) => AsyncThunk,
    doneText: string,
  ) =>
    run(async onProgress => {
      setStage('writing');
      await dispatch(createThunk(onProgress));
      showToast(doneText);
      onRestored?.();
    });

  const errorText =
    error instanceof FileError
      ? t(`backup.problems.${error.problem}`, {
          ...error.location,
          limit: LIMITS.accountEntries,
        }) + ` ${t('backup.unchanged')}`
      : t(`backup.${stage}.failed`);

  return (
    <>
      <Card variant="rows">
        <Row
          icon="tray-arrow-down"
          tone="teal"
          title={t('backup.restore')}
          detail={t(isBusy ? `backup.${stage}.busy` : 'backup.restoreDetail')}
          aria-busy={isBusy}
          onPress={handlePick}
        />
      </Card>
      {isBusy && <ProgressBar progress={progress} />}
      {hasFailed && <Notice variant="error" text={errorText} />}
      {plan?.kind === 'backup' && (
        <RestoreSheet
          plan={plan}
          onConfirm={choices =>
            applyPlan(
              onProgress => restoreBackup(plan, choices, onProgress),
              t('backup.restored'),
            )
          }
          onClose={handleClose}
        />
      )}
      {plan && plan.kind !== 'backup' && (
        <ImportSheet
          plan={plan}
          onConfirm={() =>
            applyPlan(
              onProgress => importEntries(plan, onProgress),
              t('backup.import.done'),
            )
          }
          onClose={handleClose}
        />
      )}
    </>
  );
};
