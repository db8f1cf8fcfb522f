import { propertyFieldsSchema, type NumberKind } from '@giebel/core';
import type { z } from 'zod';
import { createNumberInputSchema } from '../../../shared/forms';

export const INPUT_KINDS = {
  monthlyRent: 'amount',
  monthlyCosts: 'amount',
  offerPrice: 'amount',
  targetYieldPercent: 'percent',
  transferTaxPercent: 'percent',
  notaryPercent: 'percent',
  brokerPercent: 'percent',
} satisfies Record<string, NumberKind>;

export type InputName = keyof typeof INPUT_KINDS;
export type ByInputName<Value> = Partial<Record<InputName, Value>>;

/** Typed text that has not been saved yet. */
export type InputDrafts = ByInputName<string>;

function listDrafts(drafts: InputDrafts) {
  return Object.entries(drafts) as [InputName, string][];
}

/** Parses each draft separately, so an invalid one does not block the others. */
export function parseDrafts(
  drafts: InputDrafts,
  describeIssue: z.core.$ZodErrorMap,
) {
  const values: ByInputName<number | null> = {};
  const errors: ByInputName<string> = {};
  for (const [name, text] of listDrafts(drafts)) {
    const result = createNumberInputSchema(INPUT_KINDS[name])
      .pipe(propertyFieldsSchema.shape[name])
      .safeParse(text, { error: describeIssue });
    if (result.success) {
      values[name] = result.data;
    } else {
      errors[name] = result.error.issues[0]?.message;
    }
  }
  return { values, errors };
}

export function filterDrafts(
  drafts: InputDrafts,
  shouldKeep: (name: InputName, text: string) => boolean,
): InputDrafts {
  return Object.fromEntries(
    listDrafts(drafts).filter(([name, text]) => shouldKeep(name, text)),
  );
}
