import { monthAfter, type Plan } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
} from '../components/common';
import type { IconName } from '../constants/icons';
import { useAppearance } from '../context/AppearanceContext';
import { usePlans } from '../hooks/usePlans';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { selectEntitlement } from '../store/entitlement';

const PLAN_ICONS: Record<Plan, IconName> = {
  monthly: 'moon-waxing-crescent',
  annual: 'calendar-star',
  lifetime: 'infinity',
};

export const PaywallScreen = ({ navigation }: ScreenProps<'Paywall'>) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const entitlement = useAppSelector(selectEntitlement);
  const month = useAppSelector(state => state.device.month);
  const [chosen, setChosen] = useState<Plan>('annual');
  const { offers, isBusy, hasFailed, foundNothing, purchase, restore } =
    usePlans(() => {
      showToast(t('plans.active'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });

  const isOwned =
    entitlement.plan === 'lifetime' || entitlement.plan === chosen;
  const standing = entitlement.isPro
    ? `${t('plans.active')}: ${t(`plans.names.${entitlement.plan}`)}`
    : t('plans.freeReturns', { date: format.date(`${monthAfter(month)}-01`) });

  return (
    <Screen
      header={<Header title={t('plans.screen')} />}
      footer={
        !!offers.value?.length && (
          <>
            {hasFailed && <Notice variant="error" text={t('plans.failed')} />}
            {foundNothing && <Notice text={t('plans.nothingToRestore')} />}
            <Button
              label={t('plans.buy')}
              busy={isBusy}
              disabled={isOwned}
              onPress={() => purchase(chosen)}
            />
            <Button
              variant="text"
              size="small"
              label={t('plans.restore')}
              disabled={isBusy}
              onPress={restore}
            />
          </>
        )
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
      {offers.value?.length === 0 && (
        <EmptyState
          icon="calendar-refresh"
          title={t('plans.unavailable')}
          text={standing}
        />
      )}
      {!!offers.value?.length && (
        <>
          <ChoiceGroup label={t('plans.screen')}>
            {offers.value.map(({ plan, price }) => (
              <ChoiceCard
                key={plan}
                icon={PLAN_ICONS[plan]}
                title={t(`plans.names.${plan}`)}
                detail={t(`plans.prices.${plan}`, { price })}
                checked={plan === chosen}
                onPress={() => setChosen(plan)}
              />
            ))}
          </ChoiceGroup>
          <Notice text={standing} />
        </>
      )}
    </Screen>
  );
};
