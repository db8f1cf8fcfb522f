import { parseNumber, type NumberKind } from '@giebel/core';
import { z } from 'zod';

/** Reads typed text as a number, or as null when it is blank. Pipe it into the field's schema. */
export function createNumberInputSchema(kind: NumberKind) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const result = parseNumber(text, kind);
    if ('error' in result) {
      context.addIssue({ code: 'custom', params: { reason: result.error } });
      return z.NEVER;
    }
    return result.value;
  });
}

/** Reads blank text as null. Pipe it into the field's schema. */
export const optionalInputSchema = z
  .string()
  .transform(text => text.trim() || null);
