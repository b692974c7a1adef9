import {
  type Entitlement,
  FREE_TIER,
  getFreeSessionsLeft,
  hasExpired,
} from '@muhasabah/core';
import type { Billing } from '../services/billing';
import { entitlementChanged } from './entitlement';
import type { AsyncThunk, RootState } from './types';
import { type Watcher, watchState } from './watchState';

/** Null on a paid plan. */
export const selectSessionsLeft = ({
  account,
  device,
  entitlement,
  usage,
}: RootState) => {
  const usages = account.userId ? [usage] : [usage, account.departedUsage];
  return entitlement.isPro ? null : getFreeSessionsLeft(usages, device.month);
};

/** Stores what Billing answers, and tells whether that is a paid plan. No answer changes nothing. */
export const callBilling =
  (
    ask: (billing: Billing) => Promise<Entitlement | null>,
  ): AsyncThunk<boolean> =>
  async (dispatch, _, { services }) => {
    const answer = services.billing && (await ask(services.billing));
    if (!answer) {
      return false;
    }
    const entitlement = answer.isPro
      ? { ...answer, isPro: !hasExpired(answer, services.now().getTime()) }
      : FREE_TIER;
    dispatch(entitlementChanged(entitlement));
    return entitlement.isPro;
  };

export const keepEntitlementFresh: Watcher = store =>
  watchState(
    store,
    state => [state.device.foregroundCount],
    () => {
      // Offline, the stored entitlement stands until it expires.
      store
        .dispatch(callBilling(billing => billing.getEntitlement()))
        .catch(() => {});
    },
  );
