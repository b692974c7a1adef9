import { useTranslation } from 'react-i18next';
import { Card, Header, Row, Screen } from '../components/common';
import { RestoreCard } from '../components/settings/RestoreCard';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';

export const ExistingDiaryScreen = ({
  navigation,
}: ScreenProps<'ExistingDiary'>) => {
  const { t } = useTranslation();
  useLeaveWhen(useAppSelector(state => state.account.token !== null));
  return (
    <Screen header={<Header title={t('account.existing.title')} />}>
      <Card variant="rows">
        <Row
          icon="login"
          title={t('account.signIn')}
          detail={t('account.existing.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
      <RestoreCard onRestored={navigation.goBack} />
    </Screen>
  );
};
