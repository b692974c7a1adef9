import { randomBytes } from 'node:crypto';
import type { SignIn } from '@muhasabah/core';
import { and, desc, eq, gt, inArray, lt, not, or, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { secondsFromNow } from '../db/expressions';
import { signIns, type User, users } from '../db/schema';
import { withUserLock } from '../db/userLock';
import { sha256 } from '../hashes';
import { HttpError } from '../http/errors';
import { DAY } from '../limits/limiter';

export interface Caller {
  userId: string;
  signInId: string;
  /** Read along with the token, so that a pull with nothing new needs no second query. */
  user: User;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Null only on a route that is open to guests. */
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    isOpen?: boolean;
  }
}

export const OPEN_TO_GUESTS = { isOpen: true };

const MAX_SIGN_INS_PER_USER = 20;

// Longer than a Hijri year, for those who write only in Ramadan.
const MAX_UNUSED_DAYS = 365;

const NOW = sql`now()`;
const isUnexpired = gt(signIns.usedAt, secondsFromNow(-MAX_UNUSED_DAYS * DAY));

/** At the cap, the new sign-in replaces the least recently used one. */
export const startSignIn = (db: Database, userId: string): Promise<SignIn> =>
  withUserLock(db, userId, async tx => {
    const excessHashes = tx
      .select({ tokenHash: signIns.tokenHash })
      .from(signIns)
      .where(eq(signIns.userId, userId))
      .orderBy(desc(signIns.usedAt))
      .offset(MAX_SIGN_INS_PER_USER - 1);
    await tx.delete(signIns).where(inArray(signIns.tokenHash, excessHashes));

    const token = randomBytes(32).toString('base64url');
    await tx.insert(signIns).values({ userId, tokenHash: sha256(token) });
    await tx.update(users).set({ signedInAt: NOW }).where(eq(users.id, userId));
    return { token, userId };
  });

export const endSignIn = async (
  db: Database,
  { userId, signInId }: Caller,
): Promise<void> => {
  await db
    .delete(signIns)
    .where(and(eq(signIns.userId, userId), eq(signIns.id, signInId)));
};

export const deleteExpiredSignIns = async (db: Database): Promise<void> => {
  await db.delete(signIns).where(not(isUnexpired));
};

/** One statement that finds the caller of `tokenHash` and renews the sign-in. */
const prepareCallerQuery = (db: Database) => {
  const isOwner = eq(users.id, signIns.userId);
  const isValidToken = and(
    eq(signIns.tokenHash, sql.placeholder('tokenHash')),
    isUnexpired,
  );
  const needsRenewal = or(
    lt(signIns.usedAt, secondsFromNow(-DAY)),
    // Otherwise one day's new sign-ins could displace a token that is in use.
    lt(signIns.usedAt, users.signedInAt),
  );
  const renewal = db.$with('renewal').as(
    db
      .update(signIns)
      .set({ usedAt: NOW })
      .from(users)
      .where(and(isOwner, isValidToken, needsRenewal)),
  );
  return db
    .with(renewal)
    .select({ userId: users.id, signInId: signIns.id, user: users })
    .from(signIns)
    .innerJoin(users, isOwner)
    .where(isValidToken)
    .prepare('find_caller');
};

export const closeRoutesByDefault = (
  app: FastifyInstance,
  db: Database,
): void => {
  const callerQuery = prepareCallerQuery(db);

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async request => {
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const [caller = null] = token
      ? await callerQuery.execute({ tokenHash: sha256(token) })
      : [];
    if (!caller && !request.routeOptions.config.isOpen && !request.is404) {
      throw new HttpError('unauthorized');
    }
    request.caller = caller;
  });
};
