import { isDeepStrictEqual } from 'node:util';
import {
  entryOf,
  type EntryPage,
  type EntryWrite,
  type SyncedEntry,
} from '@muhasabah/core';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Caller } from '../auth/signIns';
import type { Database } from '../db/database';
import { entries, users } from '../db/schema';
import { HttpError } from '../http/errors';
import { type EntryRow, resolveWrite } from './resolve';

const PAGE_SIZE = 200;

const answerOf = (row: EntryRow): SyncedEntry => ({
  ...entryOf({
    ...row,
    ...row.content,
    updatedAt: row.updatedAt.toISOString(),
  }),
  deviceCopy: row.deviceCopy,
  otherVersions: row.otherVersions,
});

export const pullEntries = async (
  db: Database,
  { userId, newestStamp }: Caller,
  since: Date,
): Promise<EntryPage> => {
  const rows =
    since >= newestStamp
      ? []
      : await db
          .select()
          .from(entries)
          .where(and(eq(entries.userId, userId), gt(entries.stamp, since)))
          .orderBy(entries.stamp)
          .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  return {
    entries: page.map(answerOf),
    cursor: (page.at(-1)?.stamp ?? newestStamp).toISOString(),
    more: rows.length > PAGE_SIZE,
  };
};

/** The user's rows with these ids, and the others on the same nights. */
const readRelated = async (
  db: Database,
  userId: string,
  writes: EntryWrite[],
) => {
  const sharing = (column: 'id' | 'localDate') =>
    db
      .select()
      .from(entries)
      .where(
        and(
          eq(entries.userId, userId),
          inArray(
            entries[column],
            writes.map(write => write[column]),
          ),
        ),
      );
  const rows = await sharing('id').unionAll(sharing('localDate'));
  return new Map(rows.map(row => [row.id, row]));
};

export const writeEntries = (
  db: Database,
  { userId, signInId }: Caller,
  writes: EntryWrite[],
) =>
  db.transaction(async tx => {
    // The lock makes one user's writes commit in the order of their stamps, so a pull skips none.
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw new HttpError('unauthorized');
    }
    const rows = await readRelated(tx, userId, writes);
    const isNightTaken = ({
      id,
      localDate,
    }: Pick<EntryRow, 'id' | 'localDate'>) =>
      [...rows.values()].some(
        row => row.localDate === localDate && row.id !== id && !row.deleted,
      );

    let { stamp } = user;
    const changed = new Map<string, EntryRow>();
    for (const write of writes) {
      const stored = rows.get(write.id);
      const resolved = resolveWrite(stored, write, signInId);
      if (isDeepStrictEqual(stored, { ...stored, ...resolved })) {
        continue;
      }
      // An entry keeps the night and the session that it was first written with.
      const { id, sessionId, localDate, monthKey } = stored ?? write;
      const deviceCopy =
        stored && !stored.deleted
          ? stored.deviceCopy
          : isNightTaken({ id, localDate });
      stamp = new Date(Math.max(Date.now(), stamp.getTime() + 1));
      const row = {
        ...resolved,
        userId,
        id,
        sessionId,
        localDate,
        monthKey,
        deviceCopy,
        stamp,
      };
      rows.set(id, row);
      changed.set(id, row);
    }

    if (changed.size > 0) {
      await tx.update(users).set({ stamp }).where(eq(users.id, userId));
      await tx
        .delete(entries)
        .where(
          and(
            eq(entries.userId, userId),
            inArray(entries.id, [...changed.keys()]),
          ),
        );
      await tx.insert(entries).values([...changed.values()]);
    }
    const written = writes.map(({ id }) => answerOf(rows.get(id)!));
    const onTakenNights = written.filter(
      entry => !entry.deleted && isNightTaken(entry),
    );
    return {
      entries: written,
      existingDates: [...new Set(onTakenNights.map(entry => entry.localDate))],
    };
  });
