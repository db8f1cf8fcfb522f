import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './users';

export const aiUsage = pgTable(
  'ai_usage',
  {
    userId: createUserIdColumn(),
    /** YYYY-MM in Europe/Berlin. */
    month: text().notNull(),
    count: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.month] })],
);
