import { STORE_NAMES } from '@giebel/core';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './users';

export const storeEnum = pgEnum('store', STORE_NAMES);

/** The last state that a store reported for a subscription. The key binds it to one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: storeEnum().notNull(),
    subscriptionId: text().notNull(),
    userId: createUserIdColumn(),
    /** Null while the subscription grants nothing. */
    expiresAt: timestamp({ withTimezone: true }),
    isAutoRenewing: boolean().notNull(),
    checkedAt: timestamp({ withTimezone: true }).notNull(),
    /** When to ask the store again if no notification arrives. */
    nextCheckAt: timestamp({ withTimezone: true }),
  },
  table => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index().on(table.userId),
    index().on(table.nextCheckAt),
  ],
);
