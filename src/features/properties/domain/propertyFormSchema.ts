import {
  isZipValid,
  propertyFieldsSchema,
  type PropertyFields,
} from '@giebel/core';
import { z } from 'zod';
import {
  createNumberInputSchema,
  optionalInputSchema,
} from '../../../shared/forms';
import type { Formatters } from '../../../shared/i18n';

export const COUNTRY_CODES = [
  'DE',
  'AT',
  'CH',
  'BE',
  'CZ',
  'DK',
  'ES',
  'FR',
  'GB',
  'GR',
  'HR',
  'IE',
  'IT',
  'LU',
  'NL',
  'PL',
  'PT',
  'US',
  'ZZ',
] as const;

const {
  title,
  street,
  zip,
  city,
  country,
  price,
  rooms,
  areaSqm,
  status,
  sourceUrl,
  notes,
  contactIds,
} = propertyFieldsSchema.shape;

export const propertyFormSchema = z
  .object({
    title,
    street,
    zip,
    city,
    country,
    status,
    notes,
    contactIds,
    price: createNumberInputSchema('amount').pipe(price),
    rooms: createNumberInputSchema('measure').pipe(rooms),
    areaSqm: createNumberInputSchema('measure').pipe(areaSqm),
    sourceUrl: optionalInputSchema.pipe(sourceUrl),
  })
  // By default, zod skips a refinement while another field is invalid.
  .refine(isZipValid, {
    path: ['zip'],
    params: { reason: 'invalidZip' },
    when: () => true,
  });

export type PropertyFormInput = z.input<typeof propertyFormSchema>;
export type PropertyFormValues = z.output<typeof propertyFormSchema>;

export function convertToFormInput(
  fields: Partial<PropertyFields>,
  { formatNumber, formatMeasureInput }: Formatters,
): PropertyFormInput {
  return {
    title: fields.title ?? '',
    street: fields.street ?? '',
    zip: fields.zip ?? '',
    city: fields.city ?? '',
    country:
      COUNTRY_CODES.find(code => code === (fields.country ?? 'DE')) ?? 'ZZ',
    status: fields.status ?? 'new',
    notes: fields.notes ?? '',
    contactIds: fields.contactIds ?? [],
    price: typeof fields.price === 'number' ? formatNumber(fields.price) : '',
    rooms: fields.rooms ? formatMeasureInput(fields.rooms) : '',
    areaSqm: fields.areaSqm ? formatMeasureInput(fields.areaSqm) : '',
    sourceUrl: fields.sourceUrl ?? '',
  };
}
