import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Keyring } from '../encryption/keyring';
import { encryptFormat1Entries } from '../entries/format1';
import { StartError } from '../settings';
import { type Database, toDatabase, withConnection } from './database';
import { diaryKey } from './schema';

export const MIGRATION_LOCK = 1;

export const WRONG_KEY_MESSAGE =
  'DIARY_KEY is not the key that this database was encrypted with.';

const hasTable = async (db: Database, name: string) => {
  const { rows } = await db.execute(sql`select to_regclass(${name}) as oid`);
  return rows[0]?.oid !== null;
};

/** Undefined until an instance has started on this database with a key. */
export const findFingerprint = async (
  db: Database,
): Promise<string | undefined> => {
  const [stored] = (await hasTable(db, 'diary_key'))
    ? await db.select().from(diaryKey)
    : [];
  return stored?.fingerprint;
};

/** Brings the database to the current format. Every step can be repeated after a kill. */
export const upgradeDatabase = (url: string, keyring: Keyring): Promise<void> =>
  withConnection(url, async client => {
    // Serializes instances that start together. The lock ends with the connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const db = toDatabase(client);
    const fingerprint = await findFingerprint(db);
    if (fingerprint && fingerprint !== keyring.fingerprint) {
      throw new StartError(WRONG_KEY_MESSAGE);
    }
    await migrate(db, {
      migrationsFolder: path.join(__dirname, '../migrations'),
    });
    await db
      .insert(diaryKey)
      .values({ fingerprint: keyring.fingerprint })
      .onConflictDoNothing();
    if (await hasTable(db, 'format1_entries')) {
      await encryptFormat1Entries(db, keyring);
    }
  });
