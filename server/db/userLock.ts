import { eq } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import type { Database } from './database';
import { type User, users } from './schema';

/** Runs `work` in a transaction that holds the lock on the user's row. */
export const withUserLock = <Result>(
  db: Database,
  userId: string,
  work: (tx: Database, user: User) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async tx => {
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw new HttpError('unauthorized');
    }
    return work(tx, user);
  });
