import { z } from 'zod';
import { contactFieldsSchema } from '../entities/contact';
import { idSchema, timestampSchema } from '../entities/fields';
import { historyEntryFieldsSchema } from '../entities/historyEntry';
import {
  OPTIONAL_PROPERTY_DEFAULTS,
  propertyFieldsSchema,
} from '../entities/property';
import { settingsFieldsSchema } from '../entities/settings';
import { taskFieldsSchema } from '../entities/task';
import { templateFieldsSchema } from '../entities/template';
import type { EntityName } from './records';

function createMutationSchema<
  Entity extends EntityName,
  Create extends z.ZodType,
  Update extends z.ZodType,
>(entity: Entity, fields: { create: Create; update: Update }) {
  const header = {
    id: idSchema,
    entity: z.literal(entity),
    recordId: idSchema,
    updatedAt: timestampSchema,
  };
  return z.discriminatedUnion('operation', [
    z.object({
      ...header,
      operation: z.literal('create'),
      fields: fields.create,
    }),
    z.object({
      ...header,
      operation: z.literal('update'),
      fields: fields.update,
      previousNotes: propertyFieldsSchema.shape.notes.optional(),
    }),
    z.object({ ...header, operation: z.literal('delete') }),
  ]);
}

// Built-in templates ship with the app and are never stored.
const ownTemplateSchema = templateFieldsSchema.extend({
  builtIn: z.literal(false),
});

export const mutationSchema = z.discriminatedUnion('entity', [
  createMutationSchema('property', {
    create: z.preprocess(
      (fields: object) => ({ ...OPTIONAL_PROPERTY_DEFAULTS, ...fields }),
      propertyFieldsSchema.strict(),
    ),
    update: propertyFieldsSchema
      .omit({ statusHistory: true, statusChangedAt: true })
      .partial()
      .strict(),
  }),
  createMutationSchema('contact', {
    create: contactFieldsSchema.strict(),
    update: contactFieldsSchema.partial().strict(),
  }),
  createMutationSchema('task', {
    create: taskFieldsSchema.strict(),
    update: taskFieldsSchema.omit({ propertyId: true }).partial().strict(),
  }),
  createMutationSchema('historyEntry', {
    create: historyEntryFieldsSchema.strict(),
    update: historyEntryFieldsSchema
      .omit({ propertyId: true })
      .partial()
      .strict(),
  }),
  createMutationSchema('template', {
    create: ownTemplateSchema.strict(),
    update: ownTemplateSchema.partial().strict(),
  }),
  createMutationSchema('settings', {
    create: settingsFieldsSchema.partial({ displayName: true }).strict(),
    update: settingsFieldsSchema.partial().strict(),
  }),
]);

export type Mutation = z.infer<typeof mutationSchema>;
export type CreateMutation = Extract<Mutation, { operation: 'create' }>;
export type UpdateMutation = Extract<Mutation, { operation: 'update' }>;
export type UpdateFields<Entity extends EntityName> = Extract<
  UpdateMutation,
  { entity: Entity }
>['fields'];

type DistributiveOmit<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** A mutation before the device assigns its id and timestamp. */
export type RecordWrite = DistributiveOmit<Mutation, 'id' | 'updatedAt'>;

/** Returns the id of the property under which mutation creates a record, if it does. */
export function getCreatedParentId(mutation: Mutation): string | undefined {
  return mutation.operation === 'create' && 'propertyId' in mutation.fields
    ? mutation.fields.propertyId
    : undefined;
}
