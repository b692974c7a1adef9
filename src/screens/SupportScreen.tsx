import { getReplies } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import {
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
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';

export const SupportScreen = ({ route }: ScreenProps<'Support'>) => {
  const { t } = useTranslation();
  const session = useAppSelector(state =>
    state.reflection.setAside.find(({ id }) => id === route.params.sessionId),
  );
  useLeaveWhen(!session);

  return (
    <Screen
      header={
        <Header title={t('support.title')}>
          {session && <DiscardSessionButton session={session} />}
        </Header>
      }
    >
      <SupportCard />
      {session && (
        <Card>
          <Caption>{t('support.yourWords')}</Caption>
          <UserText
            selectable
            text={[...getReplies(session.messages), session.typedReply]
              .join('\n')
              .trim()}
          />
          <Text size="caption" tone="secondary">
            {t('support.kept')}
          </Text>
        </Card>
      )}
    </Screen>
  );
};
