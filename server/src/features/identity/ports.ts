import { z } from 'zod';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export const appleClaimsSchema = z.object({
  sub: z.string().min(1),
  /** The SHA-256 hash of the nonce, in hexadecimal. */
  nonce: z.string(),
  /** Managed Apple accounts may have none. It is only displayed, so it need not be verified. */
  email: z.string().toLowerCase().default(''),
});
export type AppleClaims = z.infer<typeof appleClaimsSchema>;

export interface AppleIdClient {
  /** Checks signature, issuer, audience and expiry, or throws invalid_apple_token. */
  verifyIdentityToken(identityToken: string, now: Date): Promise<AppleClaims>;
  /** Returns Apple's refresh token. */
  exchangeAuthorizationCode(code: string, now: Date): Promise<string>;
  revokeRefreshToken(refreshToken: string, now: Date): Promise<void>;
}

/** A port is null while its service is not configured. */
export interface IdentityPorts {
  mailer: Mailer | null;
  appleIdClient: AppleIdClient | null;
}
