import type { KeyObject } from 'node:crypto';
import { createRemoteJWKSet, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { HttpError, requireService } from '../../../http/HttpError';
import {
  appleClaimsSchema,
  type AppleIdClient,
  type IdentityPorts,
} from '../ports';

/** Also the issuer of identity tokens and the audience of client secrets. */
export const APPLE_ID_URL = 'https://appleid.apple.com';
/** A sign-in makes up to two requests, and the app waits 10 s for it. */
const REQUEST_TIMEOUT_MS = 4000;
const CLIENT_SECRET_LIFETIME_MS = 5 * 60_000;

interface AppleIdConfig {
  baseUrl: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

/** code is Apple's error, such as invalid_client, or the HTTP status. The log includes it. */
class AppleIdError extends Error {
  constructor(
    path: string,
    readonly code: string,
  ) {
    super(`POST ${path} failed with ${code}`);
  }
}

export function requireAppleIdClient(ports: IdentityPorts): AppleIdClient {
  return requireService(ports.appleIdClient, 'APPLE_SIGN_IN_KEY_ID');
}

function signClientSecret(config: AppleIdConfig, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
    .setIssuer(config.teamId)
    .setSubject(config.clientId)
    .setAudience(APPLE_ID_URL)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
    .sign(config.privateKey);
}

async function postForm(
  config: AppleIdConfig,
  path: string,
  fields: Record<string, string>,
  now: Date,
): Promise<Response> {
  const response = await fetch(new URL(path, config.baseUrl), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: config.clientId,
      client_secret: await signClientSecret(config, now),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 400) {
    const { error } = errorResponseSchema.parse(await response.json());
    throw new AppleIdError(path, error);
  }
  if (!response.ok) {
    throw new AppleIdError(path, String(response.status));
  }
  return response;
}

/** A client of the Sign in with Apple REST API. */
export function createAppleIdClient(config: AppleIdConfig): AppleIdClient {
  const publicKeys = createRemoteJWKSet(new URL('/auth/keys', config.baseUrl), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });

  /** Separate from verification, so that an outage is not reported as an invalid token. */
  async function loadPublicKeys(): Promise<void> {
    try {
      await publicKeys.reload();
    } catch {
      throw new HttpError(
        'service_unavailable',
        "Apple's public keys could not be loaded",
      );
    }
  }

  return {
    async verifyIdentityToken(identityToken, now) {
      if (!publicKeys.fresh) {
        await loadPublicKeys();
      }
      try {
        const { payload } = await jwtVerify(identityToken, publicKeys, {
          algorithms: ['RS256'],
          issuer: APPLE_ID_URL,
          audience: config.clientId,
          requiredClaims: ['exp'],
          currentDate: now,
        });
        return appleClaimsSchema.parse(payload);
      } catch {
        throw new HttpError(
          'invalid_apple_token',
          'identityToken has an invalid signature or invalid claims',
        );
      }
    },

    async exchangeAuthorizationCode(code, now) {
      const fields = { grant_type: 'authorization_code', code };
      const response = await postForm(config, '/auth/token', fields, now);
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token, now) {
      const fields = { token_type_hint: 'refresh_token', token };
      await postForm(config, '/auth/revoke', fields, now);
    },
  };
}
