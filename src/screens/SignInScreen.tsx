import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeForm } from '../components/account/CodeForm';
import { EmailForm } from '../components/account/EmailForm';
import { ProviderButtons } from '../components/account/ProviderButtons';
import { Card, Header, Screen, SkyBanner } from '../components/common';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useAppSelector } from '../hooks/useStore';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { sentCode, token } = useAppSelector(state => state.account);
  useLeaveWhen(token !== null);

  return (
    <Screen header={<Header title={t('account.signIn')} />}>
      <SkyBanner
        title={t('account.signInWhy')}
        text={t('account.signInText')}
      />
      <Card style={styles.form}>
        {sentCode ? (
          <CodeForm {...sentCode} />
        ) : (
          <>
            <EmailForm />
            <ProviderButtons />
          </>
        )}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({ form: { gap: 12 } });
