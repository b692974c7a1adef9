import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessionsLeft } from '../../store/billing';
import { Button, Card, Header, Row, Screen, SkyBanner } from '../common';
import { useFreePlan } from './useFreePlan';

/** The Paywall when there is nothing to buy. */
export const FreeSessions = () => {
  const { t } = useTranslation();
  const sessionsLeft = useAppSelector(selectSessionsLeft);
  const { renewalText, allowsWriting, writeByHand } = useFreePlan();
  return (
    <Screen
      header={<Header title={t('plans.freeTitle')} />}
      footer={
        allowsWriting && (
          <Button
            icon="feather"
            label={t('home.writeTonight')}
            onPress={writeByHand}
          />
        )
      }
    >
      {sessionsLeft === null ? (
        <SkyBanner title={t('plans.title')} text={t('plans.active')} />
      ) : (
        <SkyBanner
          text={t('home.sessionsLeft', { count: sessionsLeft })}
          title={renewalText}
        />
      )}
      <Card variant="rows">
        <Row
          icon="feather"
          tone="teal"
          title={t('plans.byHand')}
          detail={t('plans.byHandText')}
        />
      </Card>
    </Screen>
  );
};
