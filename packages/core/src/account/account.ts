import { z } from 'zod';
import { PLANS } from './plans';

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  plan: z.enum(PLANS),
  planExpiresAt: z.string().nullable(),
  /** False for an account that signs in with Apple. */
  hasPassword: z.boolean(),
  aiConsentAt: z.string().nullable(),
  aiWriteAllowed: z.boolean(),
  assistantQuota: z.object({
    requestCount: z.number(),
    requestLimit: z.number(),
    resetsAt: z.string(),
  }),
  createdAt: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.strictObject({
  hasAiConsent: z.boolean().optional(),
  aiWriteAllowed: z.boolean().optional(),
});
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
