import type { FastifyRequest } from 'fastify';
import type { ServerSettings } from '../settings';
import { DAY, type Limit, type Limiter, MINUTE } from './limiter';
import { networkOf } from './network';

const ADDRESS_SHARE_OF_GUEST_BUDGET = 0.05;

// A night of twelve replies takes thirteen calls at most.
export const accountBudget = (userId: string): Limit => ({
  subject: `reflect-day:${userId}`,
  max: 200,
  seconds: DAY,
});

const guestBudgets = (network: string, max: number): Limit[] => [
  {
    subject: `reflect-day:${network}`,
    max: Math.ceil(max * ADDRESS_SHARE_OF_GUEST_BUDGET),
    seconds: DAY,
  },
  { subject: 'reflect-day:guests', max, seconds: DAY },
];

type SpendModelBudget = (request: FastifyRequest) => Promise<void>;

/** Carriers put many guests behind one address, so daily budgets bound the cost, not the address limit. */
export const createModelBudget =
  (limiter: Limiter, settings: ServerSettings): SpendModelBudget =>
  ({ ip, caller }) => {
    const network = networkOf(ip);
    return limiter.spend(
      {
        subject: `reflect-minute:${network}`,
        max: settings.CALLS_PER_ADDRESS_MINUTE,
        seconds: MINUTE,
      },
      ...(caller
        ? [accountBudget(caller.userId)]
        : guestBudgets(network, settings.GUEST_DAILY_CALLS)),
    );
  };
