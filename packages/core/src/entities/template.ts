import { z } from 'zod';
import { textSchema, type RecordMetadata } from './fields';
import { MAX_MESSAGE_LENGTH } from './historyEntry';

export const TEMPLATE_CHANNELS = ['email', 'message'] as const;

export const templateFieldsSchema = z.object({
  name: textSchema.trim().min(1).max(80),
  body: textSchema.min(1).max(MAX_MESSAGE_LENGTH),
  builtIn: z.boolean(),
  channel: z.enum(TEMPLATE_CHANNELS),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;
export type Template = TemplateFields & RecordMetadata;
