import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRecoveryCode } from '../../utils/encryption/recoveryCode';
import { Button, Header, Notice, Screen, SkyBanner, Text } from '../common';
import { ConfirmCodeSheet } from './ConfirmCodeSheet';
import { RecoveryCodeCard } from './RecoveryCodeCard';

export const EncryptionSetup = () => {
  const { t } = useTranslation();
  const [recoveryCode] = useState(createRecoveryCode);
  const [isConfirming, setConfirming] = useState(false);
  return (
    <Screen
      header={<Header title={t('encryption.title')} />}
      footer={
        <Button
          label={t('encryption.turnOn')}
          onPress={() => setConfirming(true)}
        />
      }
    >
      <SkyBanner
        title={t('encryption.heading')}
        text={t('encryption.explanation')}
      />
      <RecoveryCodeCard recoveryCode={recoveryCode} />
      <Notice text={t('encryption.warning')} />
      <Text size="detail" tone="secondary">
        {t('encryption.notCovered')}
      </Text>
      {isConfirming && (
        <ConfirmCodeSheet
          recoveryCode={recoveryCode}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
};
