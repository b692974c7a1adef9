import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { StartError } from '../settings';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 5000;

// Like psql, log in as the system's user when the address names none.
pg.defaults.user ??= userInfo().username;

export const withConnection = async <Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> => {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartError(
      `DATABASE_URL: cannot reach PostgreSQL (${error.message || error.code}).`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
};

export const toDatabase = (client: pg.Client | pg.Pool) =>
  drizzle(client, { casing: 'snake_case' });

export const openDatabase = (
  url: string,
): { db: Database; close: () => Promise<void> } => {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A cut connection fails its own query. With no listener it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return {
    db: toDatabase(pool),
    close: () => pool.end(),
  };
};
