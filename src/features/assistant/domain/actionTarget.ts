import type { ProposedAction } from '@giebel/core';
import type { RecordStore } from '../../../shared/infrastructure';
import type { ActionTarget } from './chatMessage';

export function readPropertyTarget(
  store: RecordStore,
  propertyId: string,
): ActionTarget | undefined {
  const property = store.getRecord('property', propertyId);
  return (
    property && {
      propertyId,
      propertyTitle: property.title,
      street: property.street,
      status: property.status,
      openTaskCount: store
        .listChildren('task', propertyId)
        .filter(task => !task.done).length,
    }
  );
}

/** Returns undefined when the record is deleted, or is yet to be created. */
export function readActionTarget(
  store: RecordStore,
  { op, args }: ProposedAction,
): ActionTarget | undefined {
  if (op === 'createProperty') {
    return undefined;
  }
  if (op !== 'moveFollowup') {
    return readPropertyTarget(store, args.propertyId);
  }
  const task = store.getRecord('task', args.taskId);
  const target = task && readPropertyTarget(store, task.propertyId);
  return target && { ...target, taskNote: task.note, dueAt: task.dueAt };
}
