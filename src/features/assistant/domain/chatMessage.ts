import {
  assistantResponseSchema,
  PROPERTY_STATUSES,
  proposedActionSchema,
} from '@giebel/core';
import { z } from 'zod';

/** The record that an action changes, as it was before the change. */
const actionTargetSchema = z.object({
  propertyId: z.string(),
  propertyTitle: z.string(),
  street: z.string(),
  status: z.enum(PROPERTY_STATUSES),
  openTaskCount: z.number(),
  taskNote: z.string().optional(),
  dueAt: z.string().optional(),
});
export type ActionTarget = z.infer<typeof actionTargetSchema>;

const actionFailureSchema = z.enum([
  'notAllowed',
  'propertyLimit',
  'targetMissing',
  'taskDone',
  'archived',
  'notesTooLong',
  'storage',
]);
export type ActionFailure = z.infer<typeof actionFailureSchema>;

const chatActionSchema = proposedActionSchema.and(
  z.object({
    state: z.enum(['pending', 'confirmed', 'rejected', 'failed']),
    failure: actionFailureSchema.optional(),
    target: actionTargetSchema.optional(),
  }),
);
export type ChatAction = z.infer<typeof chatActionSchema>;

export const chatMessageSchema = assistantResponseSchema
  .omit({ answer: true })
  .extend({
    id: z.string(),
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    proposedAction: chatActionSchema.nullable(),
    at: z.string(),
  });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const PERMANENT_FAILURES: (ActionFailure | undefined)[] = [
  'targetMissing',
  'taskDone',
];

export function canConfirmAction({ state, failure }: ChatAction): boolean {
  return (
    state === 'pending' ||
    (state === 'failed' && !PERMANENT_FAILURES.includes(failure))
  );
}
