import { z } from 'zod';
import { contactFieldsSchema } from '../entities/contact';
import { idSchema, timestampSchema } from '../entities/fields';
import { historyEntryFieldsSchema } from '../entities/historyEntry';
import { propertyFieldsSchema } from '../entities/property';
import { settingsFieldsSchema } from '../entities/settings';
import { taskFieldsSchema } from '../entities/task';
import { templateFieldsSchema } from '../entities/template';
import type { EntityName } from './records';

export const MAX_BATCH_MUTATION_COUNT = 500;
export const MAX_BATCH_BYTES = 8 * 1024 * 1024;
export const MAX_PAGE_CHANGE_COUNT = 1000;
export const MAX_PAGE_BYTES = 1024 * 1024;

export const rejectionCodeSchema = z.enum([
  'invalid_mutation',
  'record_not_found',
  'property_limit_reached',
  'premium_required',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const mutationResultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('applied') }),
  z.object({
    id: z.string(),
    status: z.literal('rejected'),
    code: rejectionCodeSchema,
  }),
]);
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(mutationResultSchema),
});

function createChangeSchema<
  Entity extends EntityName,
  Shape extends z.ZodRawShape,
>(entity: Entity, fieldsSchema: z.ZodObject<Shape>) {
  return z.object({
    entity: z.literal(entity),
    recordId: idSchema,
    record: fieldsSchema
      .extend({ id: idSchema, updatedAt: timestampSchema })
      .nullable(),
  });
}

const changeSchema = z.discriminatedUnion('entity', [
  createChangeSchema('property', propertyFieldsSchema),
  createChangeSchema('contact', contactFieldsSchema),
  createChangeSchema('task', taskFieldsSchema),
  createChangeSchema('historyEntry', historyEntryFieldsSchema),
  createChangeSchema('template', templateFieldsSchema),
  createChangeSchema('settings', settingsFieldsSchema),
]);
/** The server's current state of one record. A record of null is a deletion. */
export type Change = z.infer<typeof changeSchema>;

export const changesPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.int().nonnegative(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type ChangesPage = z.infer<typeof changesPageSchema>;
