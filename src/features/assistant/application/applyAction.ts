import { isPropertyArchived, type ProposedAction } from '@giebel/core';
import type { UseCaseContext } from '../../../shared/context';
import { StorageWriteError } from '../../../shared/infrastructure';
import {
  addPropertyNote,
  changePropertyStatus,
  createProperty,
  NotesTooLongError,
  PropertyLimitError,
} from '../../properties';
import { updateTask } from '../../tasks';
import { readActionTarget, readPropertyTarget } from '../domain/actionTarget';
import type { ActionFailure, ChatAction } from '../domain/chatMessage';

type Outcome = Pick<ChatAction, 'failure' | 'target'>;

const FAILURE_BY_ERROR_TYPE = [
  [PropertyLimitError, 'propertyLimit'],
  [NotesTooLongError, 'notesTooLong'],
  [StorageWriteError, 'storage'],
] as const;

async function runUseCase(
  context: UseCaseContext,
  { op, args }: ProposedAction,
): Promise<Outcome> {
  const { store, getAccount } = context;
  if (!getAccount().aiWriteAllowed) {
    return { failure: 'notAllowed' };
  }
  if (op === 'createProperty') {
    return {
      target: readPropertyTarget(store, await createProperty(context, args)),
    };
  }
  if (op === 'moveFollowup') {
    const task = store.getRecord('task', args.taskId);
    if (!task || task.done) {
      return { failure: task ? 'taskDone' : 'targetMissing' };
    }
    await updateTask(context, task.id, { dueAt: args.dueAt });
    return {};
  }

  const property = store.getRecord('property', args.propertyId);
  if (!property) {
    return { failure: 'targetMissing' };
  }
  if (op === 'addNote') {
    await addPropertyNote(context, property, args.note);
    return {};
  }
  // An archived property can only be reopened, which sets it to contacted.
  if (isPropertyArchived(property) && args.status !== 'contacted') {
    return { failure: 'archived' };
  }
  await changePropertyStatus(context, property, args.status);
  return {};
}

function convertToFailure(error: unknown): { failure: ActionFailure } {
  const failure = FAILURE_BY_ERROR_TYPE.find(
    ([type]) => error instanceof type,
  )?.[1];
  if (!failure) {
    throw error;
  }
  return { failure };
}

/** Checks the permission, the limit and the target again, and returns action as confirmed or failed. */
export async function applyAction(
  context: UseCaseContext,
  action: ChatAction,
): Promise<ChatAction> {
  const previousTarget =
    readActionTarget(context.store, action) ?? action.target;
  const { failure, target = previousTarget }: Outcome = await runUseCase(
    context,
    action,
  ).catch(convertToFailure);
  return {
    ...action,
    state: failure ? 'failed' : 'confirmed',
    failure,
    target,
  };
}
