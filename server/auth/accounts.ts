import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { withAdvisoryLock } from '../db/expressions';
import { identities, users } from '../db/schema';
import type { Identity } from './identityTokens';

export const matchIdentity = ({ provider, subject }: Identity) =>
  and(eq(identities.provider, provider), eq(identities.subject, subject));

export const findUserIdByEmail = async (
  db: Database,
  email: string,
): Promise<string | undefined> => {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  return user?.id;
};

/** Finds or creates the user, and resolves to its id. A null `email` always creates one. */
export const ensureUserByEmail = async (
  db: Database,
  email: string | null,
): Promise<string> => {
  const [user] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return user!.id;
};

export const ensureUserByIdentity = (
  db: Database,
  identity: Identity,
): Promise<string> => {
  const { provider, subject, email } = identity;
  return withAdvisoryLock(db, `${provider}:${subject}`, async tx => {
    const [stored] = await tx
      .select()
      .from(identities)
      .where(matchIdentity(identity));
    if (stored) {
      return stored.userId;
    }
    const userId = await ensureUserByEmail(tx, email);
    await tx.insert(identities).values({ provider, subject, userId });
    return userId;
  });
};
