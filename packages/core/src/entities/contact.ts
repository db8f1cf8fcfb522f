import { z } from 'zod';
import {
  emailSchema,
  textSchema,
  timestampSchema,
  type RecordMetadata,
} from './fields';
import { MAX_NOTES_LENGTH } from './property';

export const CONTACT_TYPES = ['agent', 'owner'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];

export const contactFieldsSchema = z.object({
  type: z.enum(CONTACT_TYPES),
  name: textSchema.trim().min(1).max(80),
  company: textSchema.trim().max(120).nullable(),
  phone: textSchema.trim().max(50).nullable(),
  email: emailSchema.nullable(),
  notes: textSchema.max(MAX_NOTES_LENGTH),
  createdAt: timestampSchema,
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;
export type Contact = ContactFields & RecordMetadata;
