import { createHmac } from 'node:crypto';
import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { counters } from '../db/schema';
import { Refusal } from '../http/errors';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Limit {
  /** What is counted, and for whom. Stored only as a keyed hash. */
  subject: string;
  max: number;
  seconds: number;
}

export const createLimiter = (db: Database, secret: string) => {
  const countOne = async (tx: Database, { subject, seconds }: Limit) => {
    const isExpired = sql`${counters.expiresAt} <= now()`;
    const [counter] = await tx
      .insert(counters)
      .values({
        key: createHmac('sha256', secret).update(subject).digest('base64url'),
        count: 1,
        expiresAt: sql`now() + make_interval(secs => ${seconds})`,
      })
      .onConflictDoUpdate({
        target: counters.key,
        set: {
          count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
        },
      })
      .returning({ count: counters.count });
    return counter!.count;
  };

  return {
    /** Spends one from every limit, or from none: a refused call uses up nobody's share. */
    spend: (...limits: Limit[]): Promise<void> =>
      db.transaction(async tx => {
        for (const limit of limits) {
          if ((await countOne(tx, limit)) > limit.max) {
            throw new Refusal('rate_limited');
          }
        }
      }),

    forgetExpired: async (): Promise<void> => {
      await db.delete(counters).where(lt(counters.expiresAt, sql`now()`));
    },
  };
};

export type Limiter = ReturnType<typeof createLimiter>;
