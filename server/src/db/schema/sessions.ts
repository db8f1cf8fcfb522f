import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './users';

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
  },
  table => [index().on(table.sessionId)],
);
