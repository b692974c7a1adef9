import {
  getHistory,
  getIdentity,
  migrateEntry,
  type SyncedEntry,
} from '@muhasabah/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { entries, users } from '../db/schema';
import { withUserLock } from '../db/userLock';
import type { Keyring } from '../encryption/keyring';
import { countBytes, encryptHistory } from './rows';

const BATCH_SIZE = 100;

/** The unencrypted rows that migration 0001 moves out of `entries`. */
const format1Entries = pgTable('format1_entries', {
  userId: uuid().notNull(),
  id: uuid().notNull(),
  sessionId: uuid(),
  localDate: date().notNull(),
  monthKey: text().notNull(),
  content: jsonb().$type<object>().notNull(),
  otherVersions: jsonb().notNull(),
  deleted: boolean().notNull(),
  deviceCopy: boolean().notNull(),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
  stamp: timestamp({ withTimezone: true }).notNull(),
  writtenBy: uuid().notNull(),
});

/** Moves up to `BATCH_SIZE` of the user's rows in one transaction, and resolves to their count. */
const encryptBatch = (db: Database, keyring: Keyring, userId: string) =>
  withUserLock(db, userId, async (tx, user) => {
    const isOwned = eq(format1Entries.userId, userId);
    const batchIds = tx
      .select({ id: format1Entries.id })
      .from(format1Entries)
      .where(isOwned)
      .limit(BATCH_SIZE);
    const plainRows = await tx
      .delete(format1Entries)
      .where(and(isOwned, inArray(format1Entries.id, batchIds)))
      .returning();
    if (plainRows.length === 0) {
      return 0;
    }

    const cipher = await keyring.ensureCipher(tx, user);
    const rows = plainRows.map(({ content, stamp, writtenBy, ...row }) => {
      const updatedAt = row.updatedAt.toISOString();
      const entry = migrateEntry(
        { ...row, ...content, updatedAt },
        1,
      ) as SyncedEntry;
      const identity = { ...getIdentity(entry), userId };
      const { deleted, deviceCopy } = entry;
      const history = encryptHistory(cipher, identity, getHistory(entry));
      return { ...identity, history, deleted, deviceCopy, stamp, writtenBy };
    });
    await tx.insert(entries).values(rows);
    await tx
      .update(users)
      .set({
        entryCount: user.entryCount + rows.length,
        entryBytes: user.entryBytes + countBytes(rows),
      })
      .where(eq(users.id, userId));
    return rows.length;
  });

export const encryptFormat1Entries = async (
  db: Database,
  keyring: Keyring,
): Promise<void> => {
  const owners = await db
    .selectDistinct({ id: users.id })
    .from(format1Entries)
    .innerJoin(users, eq(users.id, format1Entries.userId));
  for (const { id } of owners) {
    let rowCount;
    do {
      rowCount = await encryptBatch(db, keyring, id);
    } while (rowCount === BATCH_SIZE);
  }
  // Dropping the table also removes the files that hold its deleted rows.
  await db.execute(sql`drop table ${format1Entries}`);
};
