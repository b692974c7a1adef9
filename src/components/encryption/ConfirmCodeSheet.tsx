import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { enableEncryption } from '../../store/account/encryption';
import { isCodeEnding } from '../../utils/encryption/recoveryCode';
import { Button, Field, Sheet } from '../common';

interface ConfirmCodeSheetProps {
  recoveryCode: string;
  onClose: () => void;
}

/** Typing the ending shows that the saved code is this one, and not one from an earlier visit. */
export const ConfirmCodeSheet = ({
  recoveryCode,
  onClose,
}: ConfirmCodeSheetProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run } = useTask();
  const [input, setInput] = useState('');
  const [rejectedInput, setRejectedInput] = useState<string | null>(null);

  const handleConfirm = () => {
    if (isCodeEnding(input, recoveryCode)) {
      run(() => dispatch(enableEncryption(recoveryCode)));
    } else {
      setRejectedInput(input);
    }
  };

  return (
    <Sheet title={t('encryption.confirmTitle')} onClose={onClose}>
      <Field
        label={t('encryption.confirmLabel')}
        value={input}
        error={input === rejectedInput && t('encryption.confirmWrong')}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setInput}
        onSubmitEditing={handleConfirm}
      />
      <Button label={t('encryption.confirm')} onPress={handleConfirm} />
    </Sheet>
  );
};
