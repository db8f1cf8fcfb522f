import type { LoginRequest, RegisterRequest } from '@giebel/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users, type User } from '../../db/schema/users';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import { createUser } from '../account';
import { hashPassword, verifyPassword } from './passwords';

export async function findPasswordUser(
  database: Queryable,
  email: string,
): Promise<User | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNotNull(users.passwordHash)));
  return user;
}

export async function registerUser(
  { database, clock }: Pick<RouteContext, 'database' | 'clock'>,
  { email, password, displayName = '' }: RegisterRequest,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  const user = await database.transaction(transaction =>
    createUser(transaction, {
      email,
      passwordHash,
      displayName,
      createdAt: clock.now(),
    }),
  );
  if (!user) {
    throw new HttpError('email_taken', 'An account with this email exists');
  }
  return user;
}

export async function verifyCredentials(
  { database, rateLimiter }: RouteContext,
  { email, password }: LoginRequest,
): Promise<User> {
  await rateLimiter.consumeRequest('loginPerEmail', email);
  const user = await findPasswordUser(database, email);
  const isPasswordCorrect = await verifyPassword(
    user?.passwordHash ?? null,
    password,
  );
  if (!user || !isPasswordCorrect) {
    throw new HttpError(
      'invalid_credentials',
      'email or password is incorrect',
    );
  }
  await rateLimiter.deleteCounters(email, ['loginPerEmail']);
  return user;
}
