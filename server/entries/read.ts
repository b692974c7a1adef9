import type { EntryPage, WireEntry } from '@muhasabah/core';
import { and, eq, getTableColumns, gt, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { entries, type User } from '../db/schema';
import { withUserLock } from '../db/userLock';
import { HttpError } from '../http/errors';
import { verifyCheckpoint } from './checkpoints';
import { decryptHistory, decryptPreferences, toWireEntry } from './rows';

const PAGE_ROWS = 200;

/** Leaves room within 4 MB for the fields that are stored outside `history`. */
export const PAGE_HISTORY_BYTES = 3_850_000;

/** The rows after `since`, up to the page's limits. PostgreSQL sums the sizes without reading the values. */
const selectPageRows = (db: Database, user: User, since: Date) => {
  const candidates = db
    .select({
      ...getTableColumns(entries),
      rowNumber: sql<number>`row_number() over (order by ${entries.stamp})`.as(
        'row_number',
      ),
      totalBytes:
        sql<number>`sum(octet_length(${entries.history})) over (order by ${entries.stamp})`.as(
          'total_bytes',
        ),
      hasNext:
        sql<boolean>`lead(true, 1, false) over (order by ${entries.stamp})`.as(
          'has_next',
        ),
    })
    .from(entries)
    .where(
      and(
        eq(entries.userId, user.id),
        gt(entries.stamp, since),
        // A later write is not covered by `user.checkpoint`, so it waits for the next pull.
        lte(entries.stamp, user.stamp),
      ),
    )
    .orderBy(entries.stamp)
    .limit(PAGE_ROWS)
    .as('candidates');
  return db
    .select()
    .from(candidates)
    .where(
      or(
        eq(candidates.rowNumber, 1),
        lte(candidates.totalBytes, PAGE_HISTORY_BYTES),
      ),
    )
    .orderBy(candidates.stamp);
};

export const readPage = async (
  { db, keyring }: Context,
  user: User,
  since: Date,
): Promise<EntryPage> => {
  const page: EntryPage = {
    entries: [],
    cursor: user.stamp.toISOString(),
    more: false,
    checkpoint: user.checkpoint,
    keyId: user.keyId ?? undefined,
  };
  if (since >= user.stamp || !user.wrappedKey) {
    return page;
  }

  const cipher = keyring.getCipher(user);
  const rows = await selectPageRows(db, user, since);
  for (const row of rows) {
    const history = decryptHistory(cipher, row);
    if (history) {
      page.entries.push(toWireEntry(row, history));
    } else {
      page.damagedEntries ??= [];
      page.damagedEntries.push({ id: row.id, localDate: row.localDate });
    }
  }
  const lastRow = rows.at(-1);
  if (lastRow?.hasNext) {
    page.cursor = lastRow.stamp.toISOString();
    page.more = true;
  }
  if (user.preferencesStamp && user.preferencesStamp > since) {
    page.preferences = decryptPreferences(cipher, user);
  }
  return page;
};

/** The lock makes the returned checkpoint cover the returned entry. */
export const readEntry = (
  { db, keyring }: Context,
  userId: string,
  entryId: string,
  checkpoint?: string,
): Promise<{ entry: WireEntry; checkpoint: string }> =>
  withUserLock(db, userId, async (tx, user) => {
    await verifyCheckpoint(tx, user, checkpoint);
    const [row] = await tx
      .select()
      .from(entries)
      .where(and(eq(entries.userId, userId), eq(entries.id, entryId)));
    const history = row && decryptHistory(keyring.getCipher(user), row);
    if (!row || !history) {
      throw new HttpError('not_found');
    }
    return { entry: toWireEntry(row, history), checkpoint: user.checkpoint };
  });
