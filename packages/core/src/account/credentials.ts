import { z } from 'zod';
import { emailSchema } from '../entities/fields';
import { settingsFieldsSchema } from '../entities/settings';
import { accountSchema } from './account';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const accountEmailSchema = emailSchema.toLowerCase();
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const loginRequestSchema = z.object({
  email: accountEmailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const registerRequestSchema = z.object({
  email: accountEmailSchema,
  password: newPasswordSchema,
  displayName: settingsFieldsSchema.shape.displayName.optional(),
});
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(256),
});

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResponseSchema = tokenPairSchema.extend({
  account: accountSchema,
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
