import { useTranslation } from 'react-i18next';
import { getFailure } from '../../api/http';
import { type Action, Notice } from '../common';

interface SignInFailureProps {
  error: unknown;
  action?: Action;
}

export const SignInFailure = ({ error, action }: SignInFailureProps) => {
  const { t } = useTranslation();
  const failure = getFailure(error);
  if (failure === 'rate_limited') {
    return (
      <Notice variant="error" text={t('account.tooOften')} action={action} />
    );
  }
  return (
    <Notice
      variant="error"
      text={t(
        failure === 'unauthorized' ? 'account.refused' : 'account.unreachable',
      )}
    />
  );
};
