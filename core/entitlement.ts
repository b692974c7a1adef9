import * as v from 'valibot';

export const PLANS = ['monthly', 'annual', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  plan: v.picklist(['none', ...PLANS]),
  expiresAt: v.nullable(v.string()),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const FREE_TIER: Entitlement = {
  isPro: false,
  plan: 'none',
  expiresAt: null,
};

export const hasExpired = ({ expiresAt }: Entitlement, now: number): boolean =>
  expiresAt !== null && Date.parse(expiresAt) <= now;
