import { hkdfSync } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { appleIdentities } from '../../../db/schema/identity';
import type { IdentityContext } from '../identityContext';
import { requireAppleIdClient } from './appleIdClient';

const KEY_LENGTH_BYTES = 32;

function deriveKey(secret: string): Uint8Array {
  return new Uint8Array(
    hkdfSync('sha256', secret, '', 'apple-refresh-token', KEY_LENGTH_BYTES),
  );
}

function encryptToken(token: string, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

async function decryptToken(
  encryptedToken: string,
  secret: string,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}

/** Logs a failure and continues: the sign-in is valid without the token, and the next one stores it. */
export async function storeAppleToken(
  context: IdentityContext,
  userId: string,
  authorizationCode: string,
): Promise<void> {
  const { database, clock, jwtSecret, logger } = context;
  try {
    const token = await requireAppleIdClient(context).exchangeAuthorizationCode(
      authorizationCode,
      clock.now(),
    );
    await database
      .update(appleIdentities)
      .set({ encryptedRefreshToken: await encryptToken(token, jwtSecret) })
      .where(eq(appleIdentities.userId, userId));
  } catch (error) {
    logger.error({ err: error }, 'Apple code exchange failed');
  }
}

/** Logs a failure and continues: an account must be deletable while Apple is unreachable. */
export async function revokeAppleToken(
  context: IdentityContext,
  userId: string,
): Promise<void> {
  const { database, clock, jwtSecret, logger } = context;
  const [identity] = await database
    .select()
    .from(appleIdentities)
    .where(eq(appleIdentities.userId, userId));
  if (!identity?.encryptedRefreshToken) {
    return;
  }
  try {
    await requireAppleIdClient(context).revokeRefreshToken(
      await decryptToken(identity.encryptedRefreshToken, jwtSecret),
      clock.now(),
    );
  } catch (error) {
    logger.error({ err: error }, 'Apple token revocation failed');
  }
}
