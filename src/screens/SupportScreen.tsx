import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Card,
  Header,
  Screen,
  Text,
  UserText,
} from '../components/common';
import { DiscardSessionButton } from '../components/reflection/DiscardSessionButton';
import { SupportCard } from '../components/reflection/SupportCard';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { selectSession } from '../store/reflection/selectors';
import { getUserWords } from '../store/reflection/session';
import { dismissSupport } from '../store/reflection/thunks';

export const SupportScreen = ({
  navigation,
  route,
}: ScreenProps<'Support'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sessionId } = route.params;
  const session = useAppSelector(state => selectSession(state, sessionId));
  useLeaveWhen(!session);

  const handleDismiss = () => {
    dispatch(dismissSupport(sessionId));
    navigation.replace('Chat');
  };

  return (
    <Screen
      header={
        <Header title={t('support.title')}>
          {session && <DiscardSessionButton session={session} />}
        </Header>
      }
      footer={
        <Button
          variant="secondary"
          label={t('support.dismiss')}
          onPress={handleDismiss}
        />
      }
    >
      <SupportCard />
      {session && (
        <Card>
          <Caption>{t('support.yourWords')}</Caption>
          <UserText selectable text={getUserWords(session).join('\n')} />
          <Text size="caption" tone="secondary">
            {t('support.kept')}
          </Text>
        </Card>
      )}
    </Screen>
  );
};
