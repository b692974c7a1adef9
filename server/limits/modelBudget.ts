import type { FastifyRequest } from 'fastify';
import type { ServerSettings } from '../settings';
import { DAY, type Limit, MINUTE } from './limiter';
import { getNetwork } from './network';

const ADDRESS_RATIO_OF_GUEST_BUDGET = 0.05;

// A night of twelve replies takes thirteen calls at most.
export const getAccountBudget = (userId: string): Limit => ({
  subject: `reflect-day:${userId}`,
  max: 200,
  seconds: DAY,
});

const getGuestBudgets = (network: string, max: number): Limit[] => [
  {
    subject: `reflect-day:${network}`,
    max: Math.ceil(max * ADDRESS_RATIO_OF_GUEST_BUDGET),
    seconds: DAY,
  },
  { subject: 'reflect-day:guests', max, seconds: DAY },
];

/** Carriers put many guests behind one address, so daily budgets bound the cost, not the address limit. */
export const getModelLimits = (
  { ip, caller }: FastifyRequest,
  settings: ServerSettings,
): Limit[] => {
  const network = getNetwork(ip);
  return [
    {
      subject: `reflect-minute:${network}`,
      max: settings.CALLS_PER_ADDRESS_MINUTE,
      seconds: MINUTE,
    },
    ...(caller
      ? [getAccountBudget(caller.userId)]
      : getGuestBudgets(network, settings.GUEST_DAILY_CALLS)),
  ];
};
