import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { withAdvisoryLock } from '../db/expressions';
import { identities, users } from '../db/schema';
import { createLimiter } from '../limits/limiter';
import { accountBudget } from '../limits/modelBudget';
import { createEmailCodes } from './emailCodes';
import type { Identity } from './identityTokens';

/** Finds or makes the account. With no address, it is always a new one. */
export const userOfEmail = async (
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

export const userOfIdentity = (
  db: Database,
  { provider, subject, email }: Identity,
): Promise<string> =>
  withAdvisoryLock(db, `${provider}:${subject}`, async tx => {
    const [known] = await tx
      .select()
      .from(identities)
      .where(
        and(eq(identities.provider, provider), eq(identities.subject, subject)),
      );
    if (known) {
      return known.userId;
    }
    const userId = await userOfEmail(tx, email);
    await tx.insert(identities).values({ provider, subject, userId });
    return userId;
  });

/** Entries, identities and sign-ins go with the user's row. */
export const deleteUser = (
  db: Database,
  secret: string,
  userId: string,
): Promise<void> =>
  db.transaction(async tx => {
    const [user] = await tx
      .delete(users)
      .where(eq(users.id, userId))
      .returning();
    await createLimiter(tx, secret).forget([accountBudget(userId)]);
    if (user?.email) {
      await createEmailCodes(tx, secret).forget(user.email);
    }
  });
