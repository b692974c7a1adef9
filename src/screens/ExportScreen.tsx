import { FileError } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceCard,
  ChoiceGroup,
  GroupHeading,
  Header,
  Notice,
  ProgressBar,
  Row,
  Screen,
} from '../components/common';
import { RestoreCard } from '../components/settings/RestoreCard';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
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
  const { run, isBusy, progress, hasFailed, error } = useTask();
  const [unreadableCount, setUnreadableCount] = useState(0);

  const handleExport = () =>
    run(async onProgress =>
      setUnreadableCount(await dispatch(exportDiary(kind, onProgress))),
    );

  return (
    <>
      {hasFailed && (
        <Notice
          variant="error"
          text={t(
            error instanceof FileError
              ? 'backup.tooLargeToExport'
              : 'common.failed',
          )}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          variant="error"
          text={t('diary.unreadable', { count: unreadableCount })}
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

export const ExportScreen = ({ navigation }: ScreenProps<'Export'>) => {
  const { t } = useTranslation();
  const isEmpty = useAppSelector(state => state.diary.keys.length === 0);
  const [chosen, setChosen] = useState<ExportKind>('text');
  return (
    <Screen
      header={<Header title={t('backup.title')} />}
      footer={<ExportButton kind={chosen} disabled={isEmpty} />}
    >
      <RestoreCard />
      <GroupHeading>{t('backup.export')}</GroupHeading>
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
      <Card variant="rows">
        <Row
          icon="book-open-page-variant-outline"
          tone="gold"
          title={t('book.title')}
          detail={t('book.detail')}
          onPress={() => navigation.navigate('Book')}
        />
      </Card>
      <Notice text={t(isEmpty ? 'backup.empty' : 'backup.plain')} />
    </Screen>
  );
};
