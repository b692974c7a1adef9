import { CODE_ATTEMPTS, codeSchema, RESEND_SECONDS } from '@muhasabah/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getFailure } from '../../api/http';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { requestCode, verifyCode } from '../../store/account/signIn';
import { type NewSignIn, sentCodeChanged } from '../../store/account/slice';
import { Button, Field, Text } from '../common';
import { SignInFailure } from './SignInFailure';

interface ResendButtonProps {
  email: string;
  sentAt: number;
}

interface CodeFormProps extends ResendButtonProps {
  failedAttempts: number;
  onVerified: (signIn: NewSignIn) => Promise<void>;
}

const ResendButton = ({ email, sentAt }: ResendButtonProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { run, isBusy, hasFailed, error } = useTask();
  const [now, setNow] = useState(services.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(services.now()), 1000);
    return () => clearInterval(timer);
  }, [services]);

  const seconds =
    RESEND_SECONDS - Math.floor(Math.abs(now.getTime() - sentAt) / 1000);
  return (
    <>
      {hasFailed && <SignInFailure error={error} />}
      <Button
        variant="text"
        size="small"
        label={
          seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')
        }
        disabled={seconds > 0}
        busy={isBusy}
        onPress={() => run(() => dispatch(requestCode(email)))}
      />
    </>
  );
};

export const CodeForm = ({
  email,
  sentAt,
  failedAttempts,
  onVerified,
}: CodeFormProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isBusy, hasFailed, error } = useTask();
  const { format } = useAppearance();
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState<string | null>(null);
  const code = v.safeParse(codeSchema, typed);
  const isRefused = getFailure(error) === 'unauthorized';

  const isExhausted = failedAttempts >= CODE_ATTEMPTS;

  const handleSubmit = () => {
    setSubmitted(typed);
    if (code.success && !isExhausted) {
      run(async () =>
        onVerified(await dispatch(verifyCode({ email, code: code.output }))),
      );
    }
  };

  const problem = code.success
    ? isRefused && t('account.codeRefused')
    : t('account.codeInvalid');
  return (
    <>
      <Text>{t('account.codeSent', { email: format.isolateLtr(email) })}</Text>
      <Field
        label={t('account.code')}
        value={typed}
        error={
          isExhausted
            ? t('account.codeExhausted')
            : submitted === typed && problem
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={setTyped}
        onSubmitEditing={handleSubmit}
      />
      {hasFailed && !isRefused && <SignInFailure error={error} />}
      <Button
        label={t('account.signIn')}
        disabled={isExhausted}
        busy={isBusy}
        onPress={handleSubmit}
      />
      <ResendButton email={email} sentAt={sentAt} />
      <Button
        variant="text"
        size="small"
        label={t('account.otherEmail')}
        onPress={() => dispatch(sentCodeChanged(null))}
      />
    </>
  );
};
