import type { Queryable } from '../../db/database';
import { lockUser } from '../../db/lockUser';
import type { User } from '../../db/schema/users';
import { HttpError } from '../../http/HttpError';

/**
 * Locks user, and throws if the password has changed since user was read. Verifying a password
 * takes time, and a request with the old one must not outlive a change that happens meanwhile.
 */
export async function lockCredentials(
  transaction: Queryable,
  user: User,
): Promise<void> {
  const { passwordHash } = await lockUser(transaction, user.id);
  if (passwordHash !== user.passwordHash) {
    throw new HttpError(
      'invalid_credentials',
      'The password changed during this request',
    );
  }
}
