import { z } from 'zod';
import { isZipValid, propertyFieldsSchema } from '../entities/property';
import { taskFieldsSchema } from '../entities/task';
import { contextIdSchema } from './request';

const { title, status, notes } = propertyFieldsSchema.shape;

/** Everything that the assistant can propose. Nothing here deletes. */
export const ACTION_ARGUMENT_SCHEMAS = {
  createProperty: propertyFieldsSchema
    .pick({
      street: true,
      zip: true,
      city: true,
      country: true,
      price: true,
      rooms: true,
      areaSqm: true,
      notes: true,
    })
    .partial()
    .extend({ title })
    .refine(({ zip = '', country = 'DE' }) => isZipValid({ zip, country }), {
      path: ['zip'],
    }),
  setStatus: z.object({ propertyId: contextIdSchema, status }),
  addNote: z.object({ propertyId: contextIdSchema, note: notes.trim().min(1) }),
  moveFollowup: z.object({
    taskId: contextIdSchema,
    dueAt: taskFieldsSchema.shape.dueAt,
  }),
};
type ActionOperation = keyof typeof ACTION_ARGUMENT_SCHEMAS;

function createActionSchema<Operation extends ActionOperation>(op: Operation) {
  return z.object({ op: z.literal(op), args: ACTION_ARGUMENT_SCHEMAS[op] });
}

export const proposedActionSchema = z.discriminatedUnion('op', [
  createActionSchema('createProperty'),
  createActionSchema('setStatus'),
  createActionSchema('addNote'),
  createActionSchema('moveFollowup'),
]);
export type ProposedAction = z.infer<typeof proposedActionSchema>;
