import { z } from 'zod';
import {
  compareTimestamps,
  idSchema,
  textSchema,
  timestampSchema,
  type RecordMetadata,
} from './fields';
import { MAX_NOTES_LENGTH, type Property } from './property';

export const TASK_KINDS = ['followup', 'viewing'] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

export const taskFieldsSchema = z.object({
  propertyId: idSchema,
  kind: z.enum(TASK_KINDS),
  dueAt: timestampSchema,
  note: textSchema.max(MAX_NOTES_LENGTH),
  done: z.boolean(),
  doneAt: timestampSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type Task = TaskFields & RecordMetadata;

export interface OpenTask {
  task: Task;
  property: Property;
}

/**
 * Returns the tasks that still need action, the earliest first. Rejecting a property closes its
 * tasks, but another device may have added one in the meantime.
 */
export function selectOpenTasks(
  tasks: readonly Task[],
  properties: readonly Property[],
): OpenTask[] {
  const propertyById = new Map(
    properties
      .filter(({ status }) => status !== 'rejected')
      .map(property => [property.id, property]),
  );
  const openTasks: OpenTask[] = [];
  for (const task of tasks) {
    const property = task.done ? undefined : propertyById.get(task.propertyId);
    if (property) {
      openTasks.push({ task, property });
    }
  }
  return openTasks.sort((left, right) =>
    compareTimestamps(left.task.dueAt, right.task.dueAt),
  );
}
