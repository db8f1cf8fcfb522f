import { eq } from 'drizzle-orm';
import { HttpError } from '../http/HttpError';
import type { Queryable } from './database';
import { users, type User } from './schema/users';

/** Serializes the writes of one user until transaction ends. */
export async function lockUser(
  transaction: Queryable,
  userId: string,
): Promise<User> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) {
    throw new HttpError('unauthorized', 'The account has been deleted');
  }
  return user;
}
