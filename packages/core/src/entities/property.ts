import { z } from 'zod';
import {
  httpUrlSchema,
  idSchema,
  textSchema,
  timestampSchema,
  type RecordMetadata,
} from './fields';
import { PROPERTY_STATUSES, statusChangeSchema } from './propertyStatus';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
const MAX_PRICE_EUR = 100_000_000;

export const REJECTION_REASONS = [
  'price',
  'yield',
  'condition',
  'location',
  'financing',
  'soldElsewhere',
  'noResponse',
  'other',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** ISO 3166-2:DE codes. */
export const FEDERAL_STATES = [
  'BW',
  'BY',
  'BE',
  'BB',
  'HB',
  'HH',
  'HE',
  'MV',
  'NI',
  'NW',
  'RP',
  'SL',
  'SN',
  'ST',
  'SH',
  'TH',
] as const;
export type FederalState = (typeof FEDERAL_STATES)[number];

const amountSchema = z.number().min(0).max(MAX_PRICE_EUR);
const percentSchema = z.number().min(0).max(100);

export const propertyFieldsSchema = z.object({
  title: textSchema.trim().min(1).max(MAX_TITLE_LENGTH),
  street: textSchema.trim().max(200),
  zip: textSchema.trim().max(12),
  city: textSchema.trim().max(100),
  /** ISO 3166-1 alpha-2. */
  country: z.string().regex(/^[A-Z]{2}$/),
  price: amountSchema.int().nullable(),
  rooms: z.number().min(0.5).max(50).multipleOf(0.5).nullable(),
  areaSqm: z.number().positive().max(1_000_000).nullable(),
  status: z.enum(PROPERTY_STATUSES),
  statusChangedAt: timestampSchema,
  statusHistory: z.array(statusChangeSchema),
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
  sourceUrl: httpUrlSchema.nullable(),
  imageUrl: httpUrlSchema.nullable(),
  notes: textSchema.max(MAX_NOTES_LENGTH),
  contactIds: z.array(idSchema).max(100),
  monthlyRent: amountSchema.nullable(),
  /** Costs that cannot be passed on to the tenant. */
  monthlyCosts: amountSchema.nullable(),
  federalState: z.enum(FEDERAL_STATES).nullable(),
  /** For each of the three cost rates, null selects the default rate. */
  transferTaxPercent: percentSchema.nullable(),
  notaryPercent: percentSchema.nullable(),
  brokerPercent: percentSchema.nullable(),
  targetYieldPercent: percentSchema.positive().nullable(),
  offerPrice: amountSchema.int().nullable(),
  createdAt: timestampSchema,
});
export type PropertyFields = z.infer<typeof propertyFieldsSchema>;
export type Property = PropertyFields & RecordMetadata;

/** Values of the fields that a create mutation may omit. */
export const OPTIONAL_PROPERTY_DEFAULTS = {
  country: 'DE',
  rejectionReason: null,
  imageUrl: null,
  monthlyRent: null,
  monthlyCosts: null,
  federalState: null,
  transferTaxPercent: null,
  notaryPercent: null,
  brokerPercent: null,
  targetYieldPercent: null,
  offerPrice: null,
} satisfies Partial<PropertyFields>;

/** Checked on input only: sync merges zip and country independently. */
export function isZipValid({
  zip,
  country,
}: Pick<Property, 'zip' | 'country'>): boolean {
  return zip === '' || country !== 'DE' || /^\d{5}$/.test(zip);
}

export function formatAddress({
  street,
  zip,
  city,
}: Pick<Property, 'street' | 'zip' | 'city'>): string {
  return [street, `${zip} ${city}`.trim()].filter(Boolean).join(', ');
}
