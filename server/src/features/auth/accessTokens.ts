import { jwtVerify, SignJWT } from 'jose';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const ALGORITHM = 'HS256';

export function signAccessToken(
  { jwtSecret, clock }: RouteContext,
  session: { id: string; userId: string },
): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setExpirationTime(
      new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS),
    )
    .sign(Buffer.from(jwtSecret));
}

/** Returns the id of the session that accessToken was issued for. */
export async function verifyAccessToken(
  { jwtSecret, clock }: RouteContext,
  accessToken: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(
      accessToken,
      Buffer.from(jwtSecret),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['sid', 'exp'],
        currentDate: clock.now(),
      },
    );
    return payload.sid;
  } catch {
    throw new HttpError(
      'unauthorized',
      'The access token is missing, invalid or expired',
    );
  }
}
