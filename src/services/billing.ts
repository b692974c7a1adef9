import type { Entitlement, Plan } from '@muhasabah/core';

export interface PlanOffer {
  plan: Plan;
  /** As the store formats it, with its currency. */
  price: string;
}

export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** Null when the user cancels. Rejects when the purchase fails. */
  purchase(plan: Plan): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
