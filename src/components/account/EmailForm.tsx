import { emailSchema } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { requestCode } from '../../store/account/signIn';
import { sentCodeChanged } from '../../store/account/slice';
import { Button, Field } from '../common';
import { SignInFailure } from './SignInFailure';

export const EmailForm = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { run, isBusy, hasFailed, error } = useTask();
  const [typed, setTyped] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  const parsed = v.safeParse(emailSchema, typed);
  const email = parsed.success ? parsed.output : undefined;

  const handleSend = () => {
    setSubmitted(true);
    if (email) {
      run(() => dispatch(requestCode(email)));
    }
  };

  const enterEarlierCode = email
    ? {
        label: t('account.haveCode'),
        onPress: () =>
          dispatch(
            sentCodeChanged({
              email,
              sentAt: services.now().getTime(),
              failedAttempts: 0,
            }),
          ),
      }
    : undefined;

  return (
    <>
      <Field
        label={t('account.email')}
        value={typed}
        error={isSubmitted && !email && t('account.emailInvalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={setTyped}
        onSubmitEditing={handleSend}
      />
      {hasFailed && <SignInFailure error={error} action={enterEarlierCode} />}
      <Button
        label={t(hasFailed ? 'common.tryAgain' : 'account.sendCode')}
        busy={isBusy}
        onPress={handleSend}
      />
    </>
  );
};
