import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { dropDatabase, ownDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/devServer';
import { scriptedCompanion } from '../../dev/server/scriptedCompanion';
import { withConnection } from '../../server/db/database';
import { createQueue } from '../../src/utils/queue';

export const createCaller =
  url =>
  async (method, path, body = undefined, token = undefined, headers = {}) => {
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await reply.text();
    return { status: reply.status, body: text ? JSON.parse(text) : undefined };
  };

export const findMailedCode = (mailbox, email) =>
  mailbox.mail.find(({ to }) => to === email).text.match(/\d{6}/)[0];

export const signInByEmail = async (call, mailbox, email) => {
  await call('POST', '/auth/email/request', { email });
  return (
    await call('POST', '/auth/email/verify', {
      email,
      code: findMailedCode(mailbox, email),
    })
  ).body;
};

export const createTestDatabase = async () => {
  const name = `muhasabah_test_${randomUUID().slice(0, 8)}`;
  const url = await ownDatabase(name);
  const query = (sql, values = []) =>
    withConnection(url, async client => (await client.query(sql, values)).rows);
  // Concurrent `cutConnections` calls would terminate each other's connection.
  const runSerially = createQueue();
  return {
    url,
    query,
    cutConnections: () =>
      runSerially(() =>
        query(
          'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
        ),
      ),
    countLockWaits: async () => {
      const rows = await query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      return rows.length;
    },
    /** Every row of every table, as JSON. Binary values are read as UTF-8, so that plain text in them shows. */
    dump: async () => {
      const tables = await query(
        "select tablename from pg_tables where schemaname = 'public' order by 1",
      );
      const contents = {};
      for (const { tablename } of tables) {
        contents[tablename] = await query(`table ${tablename}`);
      }
      return JSON.stringify(contents, (_, value) =>
        value?.type === 'Buffer' ? Buffer.from(value.data).toString() : value,
      );
    },
    drop: () => dropDatabase(name),
  };
};

/** The real server on a loopback port, with a database of its own. */
export const startTestServer = async ({
  companion = scriptedCompanion,
  env = {},
  database = undefined,
} = {}) => {
  database ??= await createTestDatabase();
  const logLines = [];
  const stream = new PassThrough().on('data', line =>
    logLines.push(String(line)),
  );
  const server = await startDevServer({
    companion,
    companionName: 'Test',
    env: { DATABASE_URL: database.url, PORT: '0', ...env },
    log: { level: 'info', stream },
  });
  const call = createCaller(server.url);
  const { query, cutConnections, dump } = database;
  return {
    ...server,
    cutConnections,
    call,
    query,
    dump,
    log: () => logLines.join(''),
    codeFor: email => findMailedCode(server.mailbox, email),
    signInByEmail: email => signInByEmail(call, server.mailbox, email),
    signIn: async (sub, claims = {}) => {
      const identityToken = await server.issuer.issue('apple', {
        sub,
        ...claims,
      });
      return (
        await call('POST', '/auth/social', { provider: 'apple', identityToken })
      ).body;
    },
    stop: async () => {
      await server.stop();
      await database.drop();
    },
  };
};
