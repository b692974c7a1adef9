import type { FastifyRequest } from 'fastify';
import type { ServerSettings } from '../settings';
import { DAY, type Limiter, MINUTE } from './limiter';
import { networkOf } from './network';

const ADDRESS_SHARE_OF_GUEST_BUDGET = 0.05;

export type SpendModelBudget = (request: FastifyRequest) => Promise<void>;

/** Carriers put many guests behind one address, so daily budgets bound the cost, not the address limit. */
export const createModelBudget =
  (limiter: Limiter, settings: ServerSettings): SpendModelBudget =>
  request => {
    const network = networkOf(request.ip);
    return limiter.spend(
      {
        subject: `reflect-minute:${network}`,
        max: settings.CALLS_PER_ADDRESS_MINUTE,
        seconds: MINUTE,
      },
      {
        subject: `reflect-day:${network}`,
        max: Math.ceil(
          settings.GUEST_DAILY_CALLS * ADDRESS_SHARE_OF_GUEST_BUDGET,
        ),
        seconds: DAY,
      },
      {
        subject: 'reflect-day:guests',
        max: settings.GUEST_DAILY_CALLS,
        seconds: DAY,
      },
    );
  };
