import { contactFieldsSchema, type ContactFields } from '@giebel/core';
import { z } from 'zod';
import { optionalInputSchema } from '../../../shared/forms';
import { normalizePhoneNumber } from './phoneNumber';

const { type, name, company, phone, email, notes } = contactFieldsSchema.shape;

export const contactFormSchema = z.object({
  type,
  name,
  notes,
  company: optionalInputSchema.pipe(company),
  email: optionalInputSchema.pipe(email),
  phone: optionalInputSchema
    .pipe(phone)
    .refine(text => text === null || normalizePhoneNumber(text) !== null, {
      params: { reason: 'invalidPhone' },
    }),
});

export type ContactFormInput = z.input<typeof contactFormSchema>;

export function convertToFormInput(
  fields: Partial<ContactFields>,
): ContactFormInput {
  return {
    type: fields.type ?? 'agent',
    name: fields.name ?? '',
    company: fields.company ?? '',
    phone: fields.phone ?? '',
    email: fields.email ?? '',
    notes: fields.notes ?? '',
  };
}
