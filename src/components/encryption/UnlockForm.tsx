import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import {
  resetEncryptedDiary,
  unlockDiary,
} from '../../store/account/encryption';
import {
  RECOVERY_CODE_LENGTH,
  RecoveryCodeError,
} from '../../utils/encryption/recoveryCode';
import {
  Button,
  Card,
  ConfirmDialog,
  Field,
  Header,
  Screen,
  SkyBanner,
  Text,
} from '../common';

export const UnlockForm = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run, isBusy, error } = useTask();
  const [input, setInput] = useState('');
  const [isResetting, setResetting] = useState(false);

  const handleUnlock = () =>
    run(async () => {
      await dispatch(unlockDiary(input));
      navigation.goBack();
    });

  const handleReset = async () => {
    await dispatch(resetEncryptedDiary());
    navigation.goBack();
  };

  return (
    <Screen
      header={<Header title={t('encryption.title')} />}
      footer={
        <Button
          label={t('encryption.unlock')}
          busy={isBusy}
          onPress={handleUnlock}
        />
      }
    >
      <SkyBanner
        title={t('encryption.lockedTitle')}
        text={t('encryption.lockedText')}
      />
      <Card>
        <Field
          multiline
          label={t('encryption.code')}
          value={input}
          error={
            error instanceof RecoveryCodeError &&
            t(`encryption.problems.${error.problem}`, {
              length: RECOVERY_CODE_LENGTH,
            })
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setInput}
        />
        <Text size="detail" tone="secondary">
          {t('encryption.otherPhone')}
        </Text>
      </Card>
      <Button
        variant="quiet"
        size="small"
        label={t('encryption.lost')}
        onPress={() => setResetting(true)}
      />
      {isResetting && (
        <ConfirmDialog
          title={t('encryption.resetTitle')}
          consequence={t('encryption.resetText')}
          confirmLabel={t('encryption.reset')}
          onConfirm={handleReset}
          onClose={() => setResetting(false)}
        />
      )}
    </Screen>
  );
};
