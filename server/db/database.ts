import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { StartError } from '../settings';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 5000;

// Lets PostgreSQL's own timeout error arrive before the socket is destroyed.
const SOCKET_TIMEOUT_MARGIN_MS = 1000;

const getSystemUserName = () => {
  try {
    return userInfo().username;
  } catch {
    // A container's user id often has no entry in /etc/passwd.
    throw new StartError('DATABASE_URL must name a user.');
  }
};

/** Like psql, logs in as the system's user if neither `url` nor the environment names one. */
const addDefaultUser = (url: string) => {
  if (new pg.Client(url).user) {
    return url;
  }
  const address = new URL(url);
  address.searchParams.set('user', getSystemUserName());
  return address.href;
};

// A broken connection fails its own query. With no listener, its error event would also end the process.
const ignoreError = () => {};

/** Has no query timeout, because a migration can take long. */
export const withConnection = async <Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> => {
  const client = new pg.Client({
    connectionString: addDefaultUser(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  client.on('error', ignoreError);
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

export const toDatabase = (client: pg.Client | pg.PoolClient | pg.Pool) =>
  drizzle(client, { casing: 'snake_case' });

/** pg's `query_timeout` would leave a silent connection in the pool, with its transaction open. */
const createTimedSocket = (timeoutMs: number) => {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL sent nothing for ${timeoutMs} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
};

export const openDatabase = (
  url: string,
  timeoutMs: number,
): { db: Database; close: () => Promise<void> } => {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // Frees the locks of an instance that has lost its network.
    idle_in_transaction_session_timeout: timeoutMs,
    stream: () => createTimedSocket(timeoutMs + SOCKET_TIMEOUT_MARGIN_MS),
  });
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));

  const db = toDatabase(pool);
  // Drizzle's own method never releases a connection on which BEGIN has failed.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await toDatabase(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { db, close: () => pool.end() };
};
