import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncStatus } from '../../store/sync/selectors';
import {
  Button,
  Card,
  Header,
  Notice,
  ProgressBar,
  Screen,
  SkyBanner,
  Text,
} from '../common';
import { RecoveryCodeCard } from './RecoveryCodeCard';

const EncryptionProgress = () => {
  const { t } = useTranslation();
  const isRescanning = useAppSelector(state => state.account.isRescanning);
  const status = useAppSelector(selectSyncStatus);
  const progress = useAppSelector(({ account, diary }) =>
    account.checkpoint && diary.keys.length
      ? 1 - diary.pendingKeys.length / diary.keys.length
      : 0,
  );
  if (!isRescanning) {
    return <Notice icon="shield-check-outline" text={t('encryption.done')} />;
  }
  return (
    <Card>
      <Text size="detail">
        {t(
          status === 'syncing' ? 'encryption.encrypting' : 'encryption.paused',
        )}
      </Text>
      <ProgressBar progress={progress} />
    </Card>
  );
};

export const EncryptionStatus = () => {
  const { t } = useTranslation();
  const recoveryCode = useAppSelector(state => state.account.recoveryCode);
  const [showsCode, setShowsCode] = useState(false);
  return (
    <Screen header={<Header title={t('encryption.title')} />}>
      <SkyBanner
        title={t('encryption.heading')}
        text={t('encryption.explanation')}
      />
      <EncryptionProgress />
      {showsCode && recoveryCode ? (
        <RecoveryCodeCard recoveryCode={recoveryCode} />
      ) : (
        <Button
          variant="secondary"
          icon="key-outline"
          label={t('encryption.showCode')}
          onPress={() => setShowsCode(true)}
        />
      )}
      <Text size="detail" tone="secondary">
        {t('encryption.warning')}
      </Text>
      <Text size="detail" tone="secondary">
        {t('encryption.notCovered')}
      </Text>
    </Screen>
  );
};
