import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import { appleNonces } from '../../../db/schema/identity';
import { HttpError } from '../../../http/HttpError';
import type { RouteContext } from '../../../http/routeContext';

const NONCE_LIFETIME_MS = 10 * 60_000;

/** The app's native library hands Apple the nonce in this form. */
function hashNonce(nonce: string): string {
  return createHash('sha256').update(nonce).digest('hex');
}

export async function issueNonce({
  database,
  clock,
}: RouteContext): Promise<string> {
  const now = clock.now();
  const nonce = randomBytes(32).toString('base64url');
  await database.delete(appleNonces).where(lte(appleNonces.expiresAt, now));
  await database.insert(appleNonces).values({
    nonceHash: hashNonce(nonce),
    expiresAt: new Date(now.getTime() + NONCE_LIFETIME_MS),
  });
  return nonce;
}

/** Accepts nonce once, and only together with the identity token that carries it as nonceClaim. */
export async function consumeNonce(
  { database, clock }: RouteContext,
  nonce: string,
  nonceClaim: string,
): Promise<void> {
  if (hashNonce(nonce) !== nonceClaim) {
    throw new HttpError(
      'invalid_apple_token',
      'identityToken was issued for another nonce',
    );
  }
  const { rowCount } = await database
    .delete(appleNonces)
    .where(
      and(
        eq(appleNonces.nonceHash, nonceClaim),
        gt(appleNonces.expiresAt, clock.now()),
      ),
    );
  if (rowCount === 0) {
    throw new HttpError(
      'invalid_apple_token',
      'nonce is unknown, used or expired',
    );
  }
}
