import { type Entitlement, FREE_TIER, type Plan } from '@muhasabah/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Billing } from '../../src/services/billing';

export type PurchaseOutcome = 'succeeds' | 'is cancelled' | 'fails';

const DAY_MS = 86_400_000;
const DAYS: Record<Plan, number | null> = {
  monthly: 30,
  annual: 365,
  lifetime: null,
};

/** Stands in for the app stores: three fixed plans, and a purchase is granted at once. */
export const localBilling = (
  now: () => Date,
  outcome: () => PurchaseOutcome = () => 'succeeds',
): Billing => {
  const receipts = createAsyncStorage('dev-billing');
  const getEntitlement = async (): Promise<Entitlement> =>
    JSON.parse((await receipts.getItem('entitlement')) ?? 'null') ?? FREE_TIER;

  return {
    getEntitlement,
    restore: getEntitlement,
    getPlans: async () => [
      { plan: 'monthly', price: '$2.99' },
      { plan: 'annual', price: '$24.99' },
      { plan: 'lifetime', price: '$69.99' },
    ],
    purchase: async plan => {
      if (outcome() === 'fails') {
        throw new Error('The payment was declined');
      }
      if (outcome() === 'is cancelled') {
        return null;
      }
      const days = DAYS[plan];
      const expiresAt = days
        ? new Date(now().getTime() + days * DAY_MS).toISOString()
        : null;
      await receipts.setItem(
        'entitlement',
        JSON.stringify({ isPro: true, plan, expiresAt }),
      );
      return getEntitlement();
    },
  };
};
