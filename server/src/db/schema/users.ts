import { PLANS } from '@giebel/core';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const planEnum = pgEnum('plan', PLANS);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    /** Null for an account that signs in with Apple. */
    passwordHash: text(),
    plan: planEnum().notNull().default('free'),
    planExpiresAt: timestamp({ withTimezone: true }),
    aiConsentAt: timestamp({ withTimezone: true }),
    aiWriteAllowed: boolean().notNull().default(false),
    /** The highest revision among the user's synced rows. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    // An Apple account may share its address with a password account; the two are never linked.
    uniqueIndex('users_password_email_index')
      .on(table.email)
      .where(isNotNull(table.passwordHash)),
  ],
);
export type User = typeof users.$inferSelect;

/** Every table of user data has this column, so deleting the user deletes all of it. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
