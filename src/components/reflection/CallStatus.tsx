import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Session } from '../../store/reflection/session';
import {
  cancelAiCall,
  continueSession,
  finishSession,
} from '../../store/reflection/thunks';
import { Button, Notice, Text } from '../common';
import { Bubble } from './TurnBubble';
import { WaitingDots } from './WaitingDots';

interface CallStatusProps extends Pick<Session, 'status'> {
  onFinishByHand: () => void;
}

/** Dots while the AI answers. After a failure, its cause and the ways to go on. */
export const CallStatus = ({ status, onFinishByHand }: CallStatusProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isWaiting, failure } = useAppSelector(state => state.aiCall);
  const isOnline = useAppSelector(state => state.device.isOnline);
  const hasCloseFailed = status === 'failed';

  if (isWaiting) {
    return (
      <Bubble from="ai">
        {status === 'summarizing' && (
          <Text tone="secondary">{t('chat.writing')}</Text>
        )}
        <WaitingDots label={t('chat.waiting')} />
      </Bubble>
    );
  }
  if (!failure && !hasCloseFailed) {
    return null;
  }

  const describeFailure = () => {
    if (failure === 'night_completed') {
      return t('chat.nightCompleted');
    }
    if (failure === 'allowance_used') {
      return t('chat.allowanceUsed');
    }
    if (!isOnline) {
      return t('home.offline');
    }
    if (failure === 'rate_limited') {
      return t('chat.busy');
    }
    return t(hasCloseFailed ? 'chat.closeFailed' : 'chat.turnFailed');
  };
  const handleRetry = () =>
    dispatch(hasCloseFailed ? finishSession() : continueSession());
  const handleSeePlans = () => {
    // Clears the failure, which a purchase would make stale.
    dispatch(cancelAiCall());
    navigation.navigate('Paywall');
  };
  const mainAction =
    failure === 'allowance_used'
      ? { label: t('chat.seePlans'), onPress: handleSeePlans }
      : { label: t('common.tryAgain'), onPress: handleRetry };

  return (
    <>
      <Notice variant="error" text={describeFailure()} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon="feather"
          label={t('chat.finishByHand')}
          onPress={onFinishByHand}
          style={styles.action}
        />
        {failure !== 'night_completed' && (
          <Button {...mainAction} size="small" style={styles.action} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
