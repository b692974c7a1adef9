import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** Rate limits and budgets, shared by every server instance. */
export const counters = pgTable(
  'counters',
  {
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.expiresAt)],
);
