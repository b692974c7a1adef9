import type { Plan } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { usePlans } from '../../hooks/usePlans';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../store/entitlement';
import {
  Button,
  ChoiceCard,
  ChoiceGroup,
  EmptyState,
  Header,
  Loading,
  Notice,
  Screen,
  showToast,
  SkyBanner,
  Text,
} from '../common';
import { FreeSessions } from './FreeSessions';
import { useFreePlan } from './useFreePlan';

const PLAN_ICONS: Record<Plan, IconName> = {
  monthly: 'moon-waxing-crescent',
  annual: 'calendar-star',
  lifetime: 'infinity',
};

export const PlanChooser = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const { renewalText, allowsWriting, writeByHand } = useFreePlan();
  const [tappedPlan, setTappedPlan] = useState<Plan | null>(null);
  const { offers, isBusy, hasFailed, foundNothing, purchase, restore } =
    usePlans(() => {
      showToast(t('plans.active'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });

  if (offers.value?.length === 0) {
    return <FreeSessions />;
  }
  const chosen =
    tappedPlan ?? (entitlement.plan === 'none' ? 'annual' : entitlement.plan);
  const isOwned =
    entitlement.plan === 'lifetime' || entitlement.plan === chosen;
  const statusText = entitlement.isPro
    ? `${t('plans.active')}: ${t(`plans.names.${entitlement.plan}`)}`
    : renewalText;

  return (
    <Screen
      header={<Header title={t('plans.screen')} />}
      footer={
        <>
          {hasFailed && <Notice variant="error" text={t('plans.failed')} />}
          {foundNothing && <Notice text={t('plans.nothingToRestore')} />}
          <Button
            label={t('plans.buy')}
            busy={isBusy}
            disabled={isOwned || !offers.value}
            onPress={() => purchase(chosen)}
          />
          {allowsWriting && !entitlement.isPro && (
            <Button
              variant="text"
              size="small"
              icon="feather"
              label={t('home.writeTonight')}
              disabled={isBusy}
              onPress={writeByHand}
            />
          )}
        </>
      }
    >
      <SkyBanner title={t('plans.title')} text={t('plans.text')} />
      {offers.status === 'loading' && <Loading />}
      {offers.status === 'failed' && (
        <EmptyState
          icon="cloud-off-outline"
          text={t('plans.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: offers.retry }}
        />
      )}
      {offers.value && (
        <ChoiceGroup label={t('plans.screen')}>
          {offers.value.map(({ plan, price }) => (
            <ChoiceCard
              key={plan}
              icon={PLAN_ICONS[plan]}
              title={t(`plans.names.${plan}`)}
              detail={t(`plans.prices.${plan}`, { price })}
              checked={plan === chosen}
              onPress={() => setTappedPlan(plan)}
            />
          ))}
        </ChoiceGroup>
      )}
      <View>
        <Text size="detail" tone="secondary" centered>
          {statusText}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('plans.restore')}
          disabled={isBusy}
          onPress={restore}
        />
      </View>
    </Screen>
  );
};
