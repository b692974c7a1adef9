import { and, eq, lt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { secondsFromNow } from '../db/expressions';
import { checkpoints, type User } from '../db/schema';
import { HttpError } from '../http/errors';

// A phone with an expired checkpoint only compares its whole diary once.
const RETENTION_SECONDS = 90 * 24 * 3600;

/** Throws `history_changed` unless the account's history includes `checkpoint`. */
export const verifyCheckpoint = async (
  db: Database,
  user: User,
  checkpoint: string | undefined,
): Promise<void> => {
  if (!checkpoint || checkpoint === user.checkpoint) {
    return;
  }
  const matchCount = await db.$count(
    checkpoints,
    and(eq(checkpoints.userId, user.id), eq(checkpoints.id, checkpoint)),
  );
  if (matchCount === 0) {
    throw new HttpError('history_changed');
  }
};

export const deleteExpiredCheckpoints = async (db: Database): Promise<void> => {
  await db
    .delete(checkpoints)
    .where(lt(checkpoints.replacedAt, secondsFromNow(-RETENTION_SECONDS)));
};
