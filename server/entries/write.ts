import { randomUUID } from 'node:crypto';
import {
  type EntryWrite,
  isEncrypted,
  LIMITS,
  type Merge,
  type Merged,
  type SyncConditions,
} from '@muhasabah/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Caller } from '../auth/signIns';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { checkpoints, entries, type User, users } from '../db/schema';
import { withUserLock } from '../db/userLock';
import { HttpError } from '../http/errors';
import { computeChangeSet, type StoredRows } from './changeSet';
import { verifyCheckpoint } from './checkpoints';
import { PAGE_HISTORY_BYTES } from './read';
import { countBytes, encryptPreferences } from './rows';

const matchIds = (userId: string, ids: string[]) =>
  and(eq(entries.userId, userId), inArray(entries.id, ids));

/** Content must be encrypted with the account's end-to-end key if it has one, and plain otherwise. */
const verifyEncryptionMode = (
  user: User,
  { keyId }: SyncConditions,
  merge: Merge,
) => {
  const contents: object[] = merge.entries.flatMap(write => [
    ...(write.deleted ? [] : [write]),
    ...write.otherVersions,
  ]);
  if (merge.preferences) {
    contents.push(merge.preferences);
  }
  const requiresEncryption = user.keyId !== null;
  if (
    (keyId ?? null) !== user.keyId ||
    contents.some(content => isEncrypted(content) !== requiresEncryption)
  ) {
    throw new HttpError('key_mismatch');
  }
};

/** Only growth is refused, so a full account can still delete. */
const verifyAccountSize = (
  user: User,
  { entryCount, entryBytes }: Pick<User, 'entryCount' | 'entryBytes'>,
) => {
  if (
    entryCount > Math.max(user.entryCount, LIMITS.accountEntries) ||
    entryBytes > Math.max(user.entryBytes, LIMITS.accountBytes)
  ) {
    throw new HttpError('too_large', { reason: 'account_full' });
  }
};

const selectStoredRows = async (
  db: Database,
  userId: string,
  writes: EntryWrite[],
): Promise<StoredRows> => {
  const ids = writes.map(({ id }) => id);
  const writeDates = writes.map(({ localDate }) => localDate);
  const storedDates = db
    .select({ localDate: entries.localDate })
    .from(entries)
    .where(matchIds(userId, ids));
  const found = await db
    .select({
      head: {
        userId: entries.userId,
        id: entries.id,
        sessionId: entries.sessionId,
        localDate: entries.localDate,
        monthKey: entries.monthKey,
        imported: entries.imported,
        deleted: entries.deleted,
        deviceCopy: entries.deviceCopy,
        writtenBy: entries.writtenBy,
      },
      byteCount: sql<number>`octet_length(${entries.history})`,
    })
    .from(entries)
    .where(
      and(
        eq(entries.userId, userId),
        // One array, so that the index on the date serves the whole condition.
        sql`${entries.localDate} = any(${sql.param(writeDates)}::date[] || array(${storedDates}))`,
      ),
    );
  const nightHeads = found.map(({ head }) => head);
  const storedBytes = found
    .filter(({ head }) => ids.includes(head.id))
    .reduce((total, { byteCount }) => total + byteCount, 0);
  // The response repeats these rows, so it has the same bound as a page.
  if (storedBytes > PAGE_HISTORY_BYTES && writes.length > 1) {
    throw new HttpError('too_large');
  }
  const rows =
    storedBytes > 0
      ? await db.select().from(entries).where(matchIds(userId, ids))
      : [];
  return { rows, nightHeads };
};

/** The user lock makes writes commit in the order of their stamps, so a pull skips none. */
export const writeEntries = (
  { db, keyring }: Context,
  caller: Caller,
  conditions: SyncConditions,
  merge: Merge,
): Promise<Merged> =>
  withUserLock(db, caller.userId, async (tx, user) => {
    await verifyCheckpoint(tx, user, conditions.checkpoint);
    verifyEncryptionMode(user, conditions, merge);
    const cipher = await keyring.ensureCipher(tx, user);
    const stored = await selectStoredRows(tx, user.id, merge.entries);
    const { changedRows, relabelledIds, ...result } = computeChangeSet(
      caller,
      cipher,
      stored,
      merge.entries,
    );
    const previousCursor = user.stamp.toISOString();
    if (changedRows.length === 0 && !merge.preferences) {
      return {
        ...result,
        checkpoint: user.checkpoint,
        previousCursor,
        cursor: previousCursor,
      };
    }

    let { stamp } = user;
    const advanceStamp = () => {
      stamp = new Date(Math.max(Date.now(), stamp.getTime() + 1));
      return stamp;
    };
    const newRows = changedRows.map(row => ({ ...row, stamp: advanceStamp() }));
    const oldRows = stored.rows.filter(old =>
      newRows.some(({ id }) => id === old.id),
    );
    const size = {
      entryCount: user.entryCount + newRows.length - oldRows.length,
      entryBytes: user.entryBytes + countBytes(newRows) - countBytes(oldRows),
    };
    verifyAccountSize(user, size);
    const preferenceColumns = merge.preferences && {
      preferences: encryptPreferences(cipher, user.id, merge.preferences),
      preferencesStamp: advanceStamp(),
    };
    // The caller has not seen the relabelled entries, so their stamps come after its cursor.
    const cursor = stamp.toISOString();

    if (oldRows.length > 0) {
      await tx.delete(entries).where(
        matchIds(
          user.id,
          oldRows.map(({ id }) => id),
        ),
      );
    }
    if (newRows.length > 0) {
      await tx.insert(entries).values(newRows);
    }
    for (const id of relabelledIds) {
      await tx
        .update(entries)
        .set({ deviceCopy: false, stamp: advanceStamp() })
        .where(matchIds(user.id, [id]));
    }
    const checkpoint = randomUUID();
    await tx
      .insert(checkpoints)
      .values({ userId: user.id, id: user.checkpoint });
    await tx
      .update(users)
      .set({ stamp, checkpoint, ...size, ...preferenceColumns })
      .where(eq(users.id, user.id));
    return {
      ...result,
      preferences: merge.preferences && {
        content: merge.preferences,
        updatedAt: cursor,
      },
      checkpoint,
      previousCursor,
      cursor,
    };
  });
