import { and, eq, gt, gte, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { secondsFromNow } from '../db/expressions';
import { counters } from '../db/schema';
import { keyedHash } from '../hashes';
import { HttpError } from '../http/errors';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Limit {
  /** What is counted, and for whom. Stored only as a keyed hash. */
  subject: string;
  max: number;
  seconds: number;
}

const NOW = sql`now()`;

export const createLimiter = (db: Database, secret: string) => {
  const getEntryKey = ({ subject }: Limit) => keyedHash(secret, subject);

  const countOne = async (tx: Database, limit: Limit) => {
    const isExpired = sql`${counters.expiresAt} <= now()`;
    const [counter] = await tx
      .insert(counters)
      .values({
        key: getEntryKey(limit),
        count: 1,
        expiresAt: secondsFromNow(limit.seconds),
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
    consume: (...limits: Limit[]): Promise<void> =>
      db.transaction(async tx => {
        for (const limit of limits) {
          if ((await countOne(tx, limit)) > limit.max) {
            throw new HttpError('rate_limited');
          }
        }
      }),

    isExhausted: async (limit: Limit): Promise<boolean> =>
      (await db.$count(
        counters,
        and(
          eq(counters.key, getEntryKey(limit)),
          gte(counters.count, limit.max),
          gt(counters.expiresAt, NOW),
        ),
      )) > 0,

    refund: async (limit: Limit): Promise<void> => {
      await db
        .update(counters)
        .set({ count: sql`${counters.count} - 1` })
        .where(eq(counters.key, getEntryKey(limit)));
    },

    deleteCounters: async (limits: Limit[]): Promise<void> => {
      await db
        .delete(counters)
        .where(inArray(counters.key, limits.map(getEntryKey)));
    },

    deleteExpired: async (): Promise<void> => {
      await db.delete(counters).where(lt(counters.expiresAt, NOW));
    },
  };
};

export type Limiter = ReturnType<typeof createLimiter>;
