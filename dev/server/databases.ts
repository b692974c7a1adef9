import * as v from 'valibot';
import { withConnection } from '../../server/db/database';
import {
  databaseUrlSchema,
  readSettings,
  StartError,
} from '../../server/settings';

const settingsSchema = v.object({
  DATABASE_URL: v.optional(databaseUrlSchema, 'postgres://127.0.0.1:5432'),
});

// Only the server and the login are taken, so the database that the setting names is never touched.
const addressOf = (name: string): string => {
  const url = new URL(readSettings(settingsSchema, process.env).DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
};

/** Creates the database unless it exists, and gives its address. */
export const ownDatabase = (name: string): Promise<string> =>
  withConnection(addressOf('postgres'), async client => {
    const found = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (found.rowCount === 0) {
      await client
        .query(
          `create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
        )
        .catch((error: Error) => {
          throw new StartError(`DATABASE_URL: ${error.message}.`);
        });
    }
    return addressOf(name);
  });

export const dropDatabase = (name: string): Promise<unknown> =>
  withConnection(addressOf('postgres'), client =>
    client.query(
      `drop database if exists ${client.escapeIdentifier(name)} with (force)`,
    ),
  );
