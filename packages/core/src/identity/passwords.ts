import { z } from 'zod';
import {
  accountEmailSchema,
  loginRequestSchema,
  newPasswordSchema,
} from '../account/credentials';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

export const resetCodeRequestSchema = z.object({
  email: accountEmailSchema,
  /** The language of the mail. */
  language: z.enum(['en', 'de']).default('en'),
});
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const passwordResetRequestSchema = z.object({
  email: accountEmailSchema,
  // A typed or pasted code may contain spaces, hyphens or a full stop.
  code: z
    .string()
    .overwrite(text => text.replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH),
  newPassword: newPasswordSchema,
});
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

export const passwordChangeRequestSchema = z.object({
  currentPassword: loginRequestSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;
