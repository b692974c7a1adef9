import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeForm } from '../components/account/CodeForm';
import { EmailForm } from '../components/account/EmailForm';
import { ProviderButtons } from '../components/account/ProviderButtons';
import { TransferChoice } from '../components/account/TransferChoice';
import {
  Button,
  Card,
  Header,
  Screen,
  SkyBanner,
  Text,
} from '../components/common';
import { useServices } from '../context/ServicesContext';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { usePrivacyPage } from '../hooks/usePrivacyPage';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import {
  enterAccount,
  isAnotherPerson,
  isCodeUnexpired,
} from '../store/account/signIn';
import type { NewSignIn } from '../store/account/slice';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPrivacyPage = usePrivacyPage();
  const account = useAppSelector(state => state.account);
  const [undecidedSignIn, setUndecidedSignIn] = useState<NewSignIn | null>(
    null,
  );
  const { sentCode } = account;
  const awaitsCode = isCodeUnexpired(sentCode, useServices().now());
  useLeaveWhen(account.token !== null);

  const handleVerified = async (signIn: NewSignIn) => {
    if (isAnotherPerson(account, signIn)) {
      setUndecidedSignIn(signIn);
    } else {
      await dispatch(enterAccount(signIn));
    }
  };

  const header = <Header title={t('account.signIn')} />;
  if (undecidedSignIn) {
    return (
      <Screen header={header}>
        <TransferChoice signIn={undecidedSignIn} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SkyBanner
        title={t('account.signInWhy')}
        text={t('account.signInText')}
      />
      <Card style={styles.form}>
        {sentCode && awaitsCode ? (
          <CodeForm
            key={sentCode.sentAt}
            {...sentCode}
            onVerified={handleVerified}
          />
        ) : (
          <>
            <EmailForm />
            <ProviderButtons onVerified={handleVerified} />
          </>
        )}
      </Card>
      <Text size="detail" tone="secondary" centered>
        {t('account.whoCanRead')}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('about.privacyPolicy')}
        onPress={openPrivacyPage}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ form: { gap: 12 } });
