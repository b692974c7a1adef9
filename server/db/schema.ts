import type { Provider } from '@muhasabah/core';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const instant = () => timestamp({ withTimezone: true, precision: 3 }).notNull();

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** One row, which identifies the DIARY_KEY that wraps the account keys. */
export const diaryKey = pgTable('diary_key', {
  fingerprint: text().primaryKey(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Only an address that a code or a provider has vouched for. */
  email: text().unique(),
  /** The stamp of the user's newest write. */
  stamp: instant().defaultNow(),
  /** A random id of the account's state after its newest write. */
  checkpoint: uuid().notNull().defaultRandom(),
  /** The account's key, encrypted with DIARY_KEY. Null until the first write. */
  wrappedKey: bytea(),
  /** Identifies the phones' end-to-end key. Null while that encryption is off. */
  keyId: text(),
  preferences: bytea(),
  preferencesStamp: timestamp({ withTimezone: true, precision: 3 }),
  entryCount: integer().notNull().default(0),
  entryBytes: bigint({ mode: 'number' }).notNull().default(0),
  /** When the newest sign-in started. */
  signedInAt: instant().defaultNow(),
});
export type User = typeof users.$inferSelect;

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Earlier values of `users.checkpoint`. A restored database lacks those written after its dump. */
export const checkpoints = pgTable(
  'checkpoints',
  { userId: owner(), id: uuid().notNull(), replacedAt: instant().defaultNow() },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.replacedAt),
  ],
);

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<Provider>().notNull(),
    subject: text().notNull(),
    userId: owner(),
    /** The refresh token to revoke at the account's deletion, encrypted with the account's key. */
    appleToken: bytea(),
  },
  table => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.userId),
  ],
);

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().notNull().defaultRandom(),
    tokenHash: text().primaryKey(),
    userId: owner(),
    /** At most a day before the token's last use. */
    usedAt: instant().defaultNow(),
  },
  table => [index().on(table.userId), index().on(table.usedAt)],
);

export const emailCodes = pgTable('email_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  sentAt: instant().defaultNow(),
});

export const entries = pgTable(
  'entries',
  {
    userId: owner(),
    id: uuid().notNull(),
    sessionId: uuid(),
    localDate: date().notNull(),
    monthKey: text().notNull(),
    imported: boolean().notNull(),
    /** The entry's `History` as JSON, encrypted with the account's key. */
    history: bytea().notNull(),
    deleted: boolean().notNull(),
    deviceCopy: boolean().notNull(),
    /** By the server's clock, and unique for the user. Decides what a pull returns. */
    stamp: instant(),
    /** The sign-in whose edit this row holds. */
    writtenBy: uuid().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.stamp),
    index().on(table.userId, table.localDate),
  ],
);

export type EntryRow = typeof entries.$inferSelect;

/** Rate limits and budgets, shared by every server instance. */
export const counters = pgTable(
  'counters',
  {
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: instant(),
  },
  table => [index().on(table.expiresAt)],
);
