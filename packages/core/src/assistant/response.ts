import { z } from 'zod';
import { proposedActionSchema } from './actions';
import { contextIdSchema } from './request';

/** How long the server waits for the model, including a retry. */
export const MODEL_TIMEOUT_MS = 30_000;

const sourceSchema = z.object({
  type: z.enum(['property', 'task', 'historyEntry']),
  id: contextIdSchema,
});
export type AssistantSource = z.infer<typeof sourceSchema>;

/** answer.slice(start, end) names the property. */
const mentionSchema = z.object({
  propertyId: contextIdSchema,
  start: z.int(),
  end: z.int(),
});
export type PropertyMention = z.infer<typeof mentionSchema>;

export const assistantResponseSchema = z.object({
  /** Empty when the model only returned a draft or an action. */
  answer: z.string(),
  sources: z.array(sourceSchema),
  mentions: z.array(mentionSchema).optional(),
  draft: z.string().nullable(),
  draftTarget: z
    .object({ propertyId: contextIdSchema, contactId: contextIdSchema })
    .partial()
    .optional(),
  proposedAction: proposedActionSchema.nullable(),
});
export type AssistantResponse = z.infer<typeof assistantResponseSchema>;

export const assistantProviderSchema = z.object({ name: z.string() });
