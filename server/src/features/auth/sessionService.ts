import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, type SignInResponse, type TokenPair } from '@giebel/core';
import { and, eq, gt, inArray, lte, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { refreshTokens, sessions } from '../../db/schema/sessions';
import type { User } from '../../db/schema/users';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import { getAccount } from '../account';
import { signAccessToken } from './accessTokens';
import { lockCredentials } from './lockCredentials';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

function matchSessionOfToken(database: Queryable, tokenHash: string) {
  return inArray(
    sessions.id,
    database
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, tokenHash)),
  );
}

async function issueRefreshToken(
  transaction: Queryable,
  sessionId: string,
  predecessorHash: string | null,
): Promise<string> {
  const refreshToken = randomBytes(32).toString('base64url');
  await transaction.insert(refreshTokens).values({
    tokenHash: hashRefreshToken(refreshToken),
    sessionId,
    predecessorHash,
  });
  return refreshToken;
}

export async function startSession(
  context: RouteContext,
  user: User,
): Promise<SignInResponse> {
  const now = context.clock.now();
  const session = {
    id: randomUUID(),
    userId: user.id,
    expiresAt: getSessionExpiry(now),
  };
  const refreshToken = await context.database.transaction(async transaction => {
    await lockCredentials(transaction, user);
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), lte(sessions.expiresAt, now)));
    await transaction.insert(sessions).values(session);
    return issueRefreshToken(transaction, session.id, null);
  });
  return {
    accessToken: await signAccessToken(context, session),
    refreshToken,
    account: await getAccount(context, user),
  };
}

/** A refresh token stays valid until a successor is used, so a lost response signs nobody out. */
export function refreshSession(
  context: RouteContext,
  refreshToken: string,
): Promise<TokenPair> {
  const now = context.clock.now();
  const tokenHash = hashRefreshToken(refreshToken);
  return context.database.transaction(async transaction => {
    const [session] = await transaction
      .update(sessions)
      .set({ expiresAt: getSessionExpiry(now) })
      .where(
        and(
          matchSessionOfToken(transaction, tokenHash),
          gt(sessions.expiresAt, now),
        ),
      )
      .returning();
    if (!session) {
      throw new HttpError(
        'invalid_refresh_token',
        'refreshToken is unknown, superseded or expired',
      );
    }
    await transaction
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          ne(refreshTokens.tokenHash, tokenHash),
          sql`${refreshTokens.predecessorHash} is distinct from ${tokenHash}`,
        ),
      );
    return {
      accessToken: await signAccessToken(context, session),
      refreshToken: await issueRefreshToken(transaction, session.id, tokenHash),
    };
  });
}

export async function endSession(
  database: Queryable,
  refreshToken: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(matchSessionOfToken(database, hashRefreshToken(refreshToken)));
}

/** Ends every session of the user except currentSessionId, if given. */
export async function endOtherSessions(
  database: Queryable,
  userId: string,
  currentSessionId?: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        currentSessionId ? ne(sessions.id, currentSessionId) : undefined,
      ),
    );
}
