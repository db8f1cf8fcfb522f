import { z } from 'zod';
import { settingsFieldsSchema } from '../entities/settings';

export const appleNonceResponseSchema = z.object({ nonce: z.string() });

export const appleSignInRequestSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  authorizationCode: z.string().min(1).max(1024),
  /** As the server issued it. The identity token carries its SHA-256 hash. */
  nonce: z.string().min(1).max(256),
  /** The user cannot correct the name that Apple sent, so an invalid one is dropped. */
  displayName: settingsFieldsSchema.shape.displayName.default('').catch(''),
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;
