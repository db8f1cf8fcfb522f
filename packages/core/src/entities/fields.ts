import { z } from 'zod';

const MAX_URL_LENGTH = 2048;
const MAX_EMAIL_LENGTH = 254;
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const NORMALIZED_TIMESTAMP_PATTERN = /\.\d{3}Z$/;
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#.:][^\s/?#]*([/?#]\S*)?$/i;
// z.email() refuses umlaut domains, which German agencies use.
const EMAIL_PATTERN =
  /^[^\s@<>(),;:"]+@([^\s@<>(),;:"./?&]+\.)+[^\s@<>(),;:"./?&]{2,}$/;
// With the u flag, the range matches only surrogates that are not part of a pair.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD');
}

export const textSchema = z.string().overwrite(sanitizeText);

export const idSchema = z.guid().toLowerCase();

function normalizeTimestamp(timestamp: string): string {
  return NORMALIZED_TIMESTAMP_PATTERN.test(timestamp)
    ? timestamp
    : new Date(timestamp).toISOString();
}

/** Yields UTC with milliseconds, so stored timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(normalizeTimestamp)
  .regex(SUPPORTED_YEAR_PATTERN);

export const httpUrlSchema = textSchema
  .trim()
  .max(MAX_URL_LENGTH, { abort: true })
  .refine(url => HTTP_URL_PATTERN.test(url), {
    params: { reason: 'invalidUrl' },
  });

export const emailSchema = textSchema
  .trim()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine(email => EMAIL_PATTERN.test(email), {
    params: { reason: 'invalidEmail' },
  });

export interface RecordMetadata {
  id: string;
  updatedAt: string;
}

/** Orders two values of timestampSchema, the earlier first. */
export function compareTimestamps(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function getLaterTimestamp(left: string, right: string): string {
  return left > right ? left : right;
}
