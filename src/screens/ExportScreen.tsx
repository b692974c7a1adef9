import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceCard,
  ChoiceGroup,
  Header,
  Notice,
  ProgressBar,
  Screen,
} from '../components/common';
import { RestoreCard } from '../components/settings/RestoreCard';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTask } from '../hooks/useTask';
import { exportDiary, type ExportKind } from '../store/files/export';

const KINDS = [
  ['text', 'text-box-outline'],
  ['backup', 'archive-outline'],
] as const;

const ExportButton = ({
  kind,
  disabled,
}: {
  kind: ExportKind;
  disabled: boolean;
}) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isBusy, progress, hasFailed } = useTask();
  const [leftOut, setLeftOut] = useState(0);

  const handleExport = () =>
    run(async onProgress =>
      setLeftOut(await dispatch(exportDiary(kind, onProgress))),
    );

  return (
    <>
      {hasFailed && <Notice variant="error" text={t('common.failed')} />}
      {leftOut > 0 && (
        <Notice
          variant="error"
          text={t('diary.unreadable', { count: leftOut })}
        />
      )}
      {isBusy && <ProgressBar progress={progress} />}
      <Button
        icon="tray-arrow-up"
        label={t('backup.export')}
        disabled={disabled}
        busy={isBusy}
        onPress={handleExport}
      />
    </>
  );
};

export const ExportScreen = () => {
  const { t } = useTranslation();
  const isEmpty = useAppSelector(state => state.diary.keys.length === 0);
  const [chosen, setChosen] = useState<ExportKind>('text');
  return (
    <Screen
      header={<Header title={t('backup.title')} />}
      footer={<ExportButton kind={chosen} disabled={isEmpty} />}
    >
      <ChoiceGroup label={t('backup.export')}>
        {KINDS.map(([kind, icon]) => (
          <ChoiceCard
            key={kind}
            icon={icon}
            title={t(`backup.${kind}.title`)}
            detail={t(`backup.${kind}.detail`)}
            checked={kind === chosen}
            onPress={() => setChosen(kind)}
          />
        ))}
      </ChoiceGroup>
      <Notice text={t(isEmpty ? 'backup.empty' : 'backup.plain')} />
      <RestoreCard />
    </Screen>
  );
};
