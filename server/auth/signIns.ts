import { randomBytes } from 'node:crypto';
import type { SignIn } from '@muhasabah/core';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { signIns, type User, users } from '../db/schema';
import { sha256 } from '../hashes';
import { HttpError } from '../http/errors';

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

export const startSignIn = async (
  db: Database,
  userId: string,
): Promise<SignIn> => {
  const token = randomBytes(32).toString('base64url');
  await db.insert(signIns).values({ userId, tokenHash: sha256(token) });
  return { token, userId };
};

export const endSignIn = async (
  db: Database,
  { userId, signInId }: Caller,
): Promise<void> => {
  await db
    .delete(signIns)
    .where(and(eq(signIns.userId, userId), eq(signIns.id, signInId)));
};

export const closeRoutesByDefault = (
  app: FastifyInstance,
  db: Database,
): void => {
  const findCaller = db
    .select({
      userId: users.id,
      signInId: signIns.id,
      user: users,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(eq(signIns.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_caller');

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async request => {
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const [caller = null] = token
      ? await findCaller.execute({ tokenHash: sha256(token) })
      : [];
    if (!caller && !request.routeOptions.config.isOpen && !request.is404) {
      throw new HttpError('unauthorized');
    }
    request.caller = caller;
  });
};
