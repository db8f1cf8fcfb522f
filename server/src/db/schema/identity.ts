import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './users';

export const appleIdentities = pgTable('apple_identities', {
  userId: createUserIdColumn().primaryKey(),
  /** The sub claim of Apple's identity token. */
  subject: text().notNull().unique(),
  /** Kept only to be revoked on account deletion. Null until a code exchange succeeds. */
  encryptedRefreshToken: text(),
});

/** The nonces of Apple sign-ins that have started and not finished. */
export const appleNonces = pgTable('apple_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** A user has at most one code: a new one replaces it. */
export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: createUserIdColumn().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
