import { createHmac, randomInt } from 'node:crypto';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type ResetCodeRequest,
} from '@giebel/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { passwordResetCodes } from '../../../db/schema/identity';
import type { User } from '../../../db/schema/users';
import { HttpError } from '../../../http/HttpError';
import type { RouteContext } from '../../../http/routeContext';
import { findPasswordUser } from '../../auth';
import type { Mailer } from '../ports';
import { composeResetMail } from './resetMail';

const CODE_LIFETIME_MS = RESET_CODE_LIFETIME_MINUTES * 60_000;
const MAX_ATTEMPT_COUNT = 5;

/** Keyed, because a plain hash of a few digits can be reversed by trying them all. */
function hashCode(code: string, userId: string, secret: string): string {
  return createHmac('sha256', secret)
    .update(`reset-code:${userId}:${code}`)
    .digest('base64url');
}

/** Does nothing unless email belongs to a password account. */
export async function sendResetCode(
  { database, clock, jwtSecret }: RouteContext,
  mailer: Mailer,
  { email, language }: ResetCodeRequest,
): Promise<void> {
  const user = await findPasswordUser(database, email);
  if (!user) {
    return;
  }
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    '0',
  );
  const values = {
    codeHash: hashCode(code, user.id, jwtSecret),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MS),
  };
  await database
    .insert(passwordResetCodes)
    .values({ userId: user.id, ...values })
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: values });
  await mailer.sendMail({ to: email, ...composeResetMail(code, language) });
}

/** Counts one attempt, and deletes the stored code if it matches. Returns whether it did. */
function verifyCode(
  { database, clock, jwtSecret }: RouteContext,
  userId: string,
  code: string,
): Promise<boolean> {
  const userFilter = eq(passwordResetCodes.userId, userId);
  // The update locks the row, so concurrent attempts are counted one after another.
  return database.transaction(async transaction => {
    const [storedCode] = await transaction
      .update(passwordResetCodes)
      .set({ attemptCount: sql`${passwordResetCodes.attemptCount} + 1` })
      .where(
        and(
          userFilter,
          lt(passwordResetCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(passwordResetCodes.expiresAt, clock.now()),
        ),
      )
      .returning();
    if (storedCode?.codeHash !== hashCode(code, userId, jwtSecret)) {
      return false;
    }
    await transaction.delete(passwordResetCodes).where(userFilter);
    return true;
  });
}

/** Returns the user whom code was sent to. Every failure has the same error. */
export async function consumeResetCode(
  context: RouteContext,
  email: string,
  code: string,
): Promise<User> {
  const user = await findPasswordUser(context.database, email);
  if (!user || !(await verifyCode(context, user.id, code))) {
    throw new HttpError(
      'invalid_reset_code',
      'code is incorrect, used, expired or has no attempts left',
    );
  }
  return user;
}
