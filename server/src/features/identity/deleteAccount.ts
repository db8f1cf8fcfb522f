import { eq } from 'drizzle-orm';
import { users, type User } from '../../db/schema/users';
import { findPasswordUser } from '../auth';
import { revokeAppleToken } from './apple/appleRefreshTokens';
import type { IdentityContext } from './identityContext';

export async function deleteAccount(
  context: IdentityContext,
  user: User,
): Promise<void> {
  const { database, rateLimiter } = context;
  await revokeAppleToken(context, user.id);
  // Foreign keys cascade to every table of user data. Rate-limit counters have none.
  await database.delete(users).where(eq(users.id, user.id));
  await rateLimiter.deleteCounters(user.id);
  // The counters of an address may still protect a password account that shares it.
  if (!(await findPasswordUser(database, user.email))) {
    await rateLimiter.deleteCounters(user.email);
  }
}
