import { PROVIDERS } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { PROVIDER_NAMES, verifyProvider } from '../../store/account/signIn';
import type { NewSignIn } from '../../store/account/slice';
import { SignInFailure } from './SignInFailure';

interface ProviderButtonsProps {
  onVerified: (signIn: NewSignIn) => Promise<void>;
}

export const ProviderButtons = ({ onVerified }: ProviderButtonsProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { identityProviders, ProviderButton } = useServices();
  const { run, isBusy, hasFailed, error } = useTask();
  return (
    <>
      {PROVIDERS.filter(provider => identityProviders[provider]).map(
        provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            label={t('account.continueWith', {
              provider: PROVIDER_NAMES[provider],
            })}
            disabled={isBusy}
            onPress={() =>
              run(async () => {
                const signIn = await dispatch(verifyProvider(provider));
                await (signIn && onVerified(signIn));
              })
            }
          />
        ),
      )}
      {hasFailed && <SignInFailure error={error} />}
    </>
  );
};
