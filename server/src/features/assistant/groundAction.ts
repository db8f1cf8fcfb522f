import {
  proposedActionSchema,
  type AssistantContext,
  type ProposedAction,
} from '@giebel/core';
import moment from 'moment-timezone';
import { ModelError, type ToolCall } from './AssistantClient';
import type { IdAliases } from './IdAliases';

function isTargetInContext(
  { op, args }: ProposedAction,
  { properties, tasks }: AssistantContext,
): boolean {
  switch (op) {
    case 'createProperty':
      return true;
    case 'moveFollowup':
      return tasks.some(
        ({ id, kind, done }) =>
          id === args.taskId && kind === 'followup' && !done,
      );
    default:
      return properties.some(({ id }) => id === args.propertyId);
  }
}

/** Converts the call of a write tool to real ids and UTC, and validates it. Throws ModelError. */
export function groundAction(
  call: ToolCall,
  context: AssistantContext,
  aliases: IdAliases,
): ProposedAction {
  const { propertyId, taskId, dueAt } = call.arguments;
  const { data: action } = proposedActionSchema.safeParse({
    op: call.name,
    // The schema of each operation drops the arguments that it does not have.
    args: {
      ...call.arguments,
      propertyId: aliases.resolveId(String(propertyId)),
      taskId: aliases.resolveId(String(taskId)),
      dueAt: moment
        .tz(String(dueAt), moment.ISO_8601, context.timeZone)
        .toISOString(),
    },
  });
  if (!action) {
    throw new ModelError(`The arguments of ${call.name} are invalid`);
  }
  if (!isTargetInContext(action, context)) {
    throw new ModelError(`The target of ${call.name} is not in the context`);
  }
  return action;
}
