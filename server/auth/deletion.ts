import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema';
import { createLimiter } from '../limits/limiter';
import { getAccountBudget } from '../limits/modelBudget';
import { revokeAppleTokens } from './appleTokens';
import { deleteEmailCodes } from './emailCodes';

/** The deletion of the user's row cascades to its entries, checkpoints, identities and sign-ins. */
export const deleteAccount = async (
  context: Context,
  userId: string,
): Promise<void> => {
  // First, so that a kill between the two steps leaves the tokens for a retry.
  await revokeAppleTokens(context, userId);

  const secret = context.settings.AUTH_SECRET;
  await context.db.transaction(async tx => {
    const [user] = await tx
      .delete(users)
      .where(eq(users.id, userId))
      .returning();
    await createLimiter(tx, secret).deleteCounters([getAccountBudget(userId)]);
    if (user?.email) {
      await deleteEmailCodes(tx, secret, user.email);
    }
  });
};
