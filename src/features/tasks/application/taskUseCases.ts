import {
  isPropertyArchived,
  type RecordWrite,
  type TaskFields,
  type UpdateFields,
} from '@giebel/core';
import { v4 as createUuid } from 'uuid';
import { updateRecord, type UseCaseContext } from '../../../shared/context';

export type NewTask = Omit<TaskFields, 'done' | 'doneAt'>;

/** For a caller that commits the task together with other writes. */
export function buildTaskCreate(input: NewTask): RecordWrite {
  return {
    entity: 'task',
    operation: 'create',
    recordId: createUuid(),
    fields: { ...input, done: false, doneAt: null },
  };
}

export function createTask(
  { store }: UseCaseContext,
  input: NewTask,
): Promise<void> {
  return store.commitWrites([buildTaskCreate(input)]);
}

export function updateTask(
  context: UseCaseContext,
  taskId: string,
  fields: UpdateFields<'task'>,
): Promise<void> {
  return updateRecord(context, 'task', taskId, fields);
}

/** For a caller that completes the task together with other writes. */
export function buildTaskCompletion(taskId: string, now: Date): RecordWrite {
  return {
    entity: 'task',
    operation: 'update',
    recordId: taskId,
    fields: { done: true, doneAt: now.toISOString() },
  };
}

export function completeTask(
  { store, clock }: UseCaseContext,
  taskId: string,
): Promise<void> {
  return store.commitWrites([buildTaskCompletion(taskId, clock.now())]);
}

export function reopenTask(
  context: UseCaseContext,
  taskId: string,
): Promise<void> {
  return updateTask(context, taskId, { done: false, doneAt: null });
}

/** True for an active property that has no open task. */
export function isNextStepMissing(
  { store }: UseCaseContext,
  propertyId: string,
): boolean {
  const property = store.getRecord('property', propertyId);
  return (
    property !== undefined &&
    !isPropertyArchived(property) &&
    store.listChildren('task', propertyId).every(task => task.done)
  );
}

export function deleteTask(
  { store }: UseCaseContext,
  taskId: string,
): Promise<void> {
  return store.commitWrites([
    { entity: 'task', operation: 'delete', recordId: taskId },
  ]);
}
