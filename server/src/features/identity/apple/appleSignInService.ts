import assert from 'node:assert';
import type { AppleSignInRequest } from '@giebel/core';
import { eq } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../../db/acquireAdvisoryLock';
import { appleIdentities } from '../../../db/schema/identity';
import { users, type User } from '../../../db/schema/users';
import { createUser } from '../../account';
import type { IdentityContext } from '../identityContext';
import type { AppleClaims } from '../ports';
import { requireAppleIdClient } from './appleIdClient';
import { consumeNonce } from './appleNonces';
import { storeAppleToken } from './appleRefreshTokens';

/** Matches on sub only. Addresses of password accounts are unverified, so linking by address would allow a takeover. */
function findOrCreateAppleUser(
  { database, clock }: IdentityContext,
  { sub: subject, email }: AppleClaims,
  displayName: string,
): Promise<User> {
  return database.transaction(async transaction => {
    await acquireAdvisoryLock(transaction, subject);
    const [row] = await transaction
      .select({ user: users })
      .from(appleIdentities)
      .innerJoin(users, eq(users.id, appleIdentities.userId))
      .where(eq(appleIdentities.subject, subject));
    if (row) {
      return row.user;
    }
    const user = await createUser(transaction, {
      email,
      passwordHash: null,
      displayName,
      createdAt: clock.now(),
    });
    assert(user, 'A user without passwordHash cannot conflict on email');
    await transaction
      .insert(appleIdentities)
      .values({ userId: user.id, subject });
    return user;
  });
}

export async function authenticateAppleUser(
  context: IdentityContext,
  { identityToken, authorizationCode, nonce, displayName }: AppleSignInRequest,
): Promise<User> {
  const claims = await requireAppleIdClient(context).verifyIdentityToken(
    identityToken,
    context.clock.now(),
  );
  await consumeNonce(context, nonce, claims.nonce);
  const user = await findOrCreateAppleUser(context, claims, displayName);
  await storeAppleToken(context, user.id, authorizationCode);
  return user;
}
