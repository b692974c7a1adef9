import type { EntryContent, OtherVersion, Provider } from '@muhasabah/core';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const instant = () => timestamp({ withTimezone: true, precision: 3 }).notNull();

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Only an address that a code or a provider has vouched for. */
  email: text().unique(),
  /** The stamp of the user's newest write. */
  stamp: instant().defaultNow(),
});

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<Provider>().notNull(),
    subject: text().notNull(),
    userId: owner(),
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
  },
  table => [index().on(table.userId)],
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
    content: jsonb().$type<EntryContent>().notNull(),
    otherVersions: jsonb().$type<OtherVersion[]>().notNull(),
    deleted: boolean().notNull(),
    deviceCopy: boolean().notNull(),
    /** By the phone's clock. Decides which edit wins. */
    updatedAt: instant(),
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
