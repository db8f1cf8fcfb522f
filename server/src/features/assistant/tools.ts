import {
  ACTION_ARGUMENT_SCHEMAS,
  MAX_MESSAGE_LENGTH,
  textSchema,
} from '@giebel/core';
import { z } from 'zod';
import type { ToolDefinition } from './AssistantClient';

export const REPLY_TOOL_NAME = 'reply';

export const replyArgumentsSchema = z.object({
  answer: z.string().default('').describe('The text for the user.'),
  sourceIds: z
    .array(z.string())
    .default([])
    .describe(
      'Ids of the properties, tasks and history entries that the answer rests on.',
    ),
  draft: textSchema
    .trim()
    .max(MAX_MESSAGE_LENGTH)
    .optional()
    .describe('A complete message, if the user asked for one.'),
  draftPropertyId: z
    .string()
    .optional()
    .describe('Id of the property that the draft is about.'),
  draftContactId: z
    .string()
    .optional()
    .describe('Id of the contact who receives the draft.'),
});
export type ReplyArguments = z.input<typeof replyArgumentsSchema>;

function defineTool(
  name: string,
  description: string,
  schema: z.ZodType,
): ToolDefinition {
  const { $schema, ...parameters } = z.toJSONSchema(schema);
  return { name, description, parameters };
}

const REPLY_TOOL = defineTool(
  REPLY_TOOL_NAME,
  'Answers the user, with sources and an optional draft.',
  replyArgumentsSchema,
);

export const WRITE_TOOLS = [
  defineTool(
    'createProperty',
    'Proposes a new property. Pass only values that the user gave. price is in whole euros.',
    ACTION_ARGUMENT_SCHEMAS.createProperty,
  ),
  defineTool(
    'setStatus',
    'Proposes a new status for a property. A won or rejected property can only be reopened, as contacted.',
    ACTION_ARGUMENT_SCHEMAS.setStatus,
  ),
  defineTool(
    'addNote',
    'Proposes to append a note to the notes of a property.',
    ACTION_ARGUMENT_SCHEMAS.addNote,
  ),
  defineTool(
    'moveFollowup',
    'Proposes a new due time for an open task of kind followup. It cannot move a viewing or create a task.',
    ACTION_ARGUMENT_SCHEMAS.moveFollowup.extend({
      dueAt: z
        .string()
        .describe(
          'Local time as YYYY-MM-DDTHH:mm. Keep the time of day unless the user names one.',
        ),
    }),
  ),
];

export function listTools(isWriteAllowed: boolean): ToolDefinition[] {
  return isWriteAllowed ? [REPLY_TOOL, ...WRITE_TOOLS] : [REPLY_TOOL];
}
