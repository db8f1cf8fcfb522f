import type {
  AssistantContext,
  AssistantResponse,
  AssistantSource,
} from '@giebel/core';
import { ModelError, type ModelReply, type ToolCall } from './AssistantClient';
import { extractMentions } from './extractMentions';
import { groundAction } from './groundAction';
import type { IdAliases } from './IdAliases';
import { REPLY_TOOL_NAME, replyArgumentsSchema, WRITE_TOOLS } from './tools';

/** Models pass null for an optional argument as often as they omit it. */
function omitNullArguments(call: ToolCall): ToolCall {
  const entries = Object.entries(call.arguments);
  return {
    name: call.name,
    arguments: Object.fromEntries(
      entries.filter(([, value]) => value !== null),
    ),
  };
}

function selectSources(
  ids: string[],
  { properties, tasks, historyEntries }: AssistantContext,
): AssistantSource[] {
  const typeById = new Map<string, AssistantSource['type']>([
    ...properties.map(({ id }) => [id, 'property'] as const),
    ...tasks.map(({ id }) => [id, 'task'] as const),
    ...historyEntries.map(({ id }) => [id, 'historyEntry'] as const),
  ]);
  return Array.from(new Set(ids)).flatMap(id => {
    const type = typeById.get(id);
    return type ? [{ type, id }] : [];
  });
}

/** Returns a response that refers only to records in context. Throws ModelError when nothing is usable. */
export function groundReply(
  modelReply: ModelReply,
  context: AssistantContext,
  aliases: IdAliases,
  isWriteAllowed: boolean,
): AssistantResponse {
  const calls = modelReply.toolCalls.map(omitNullArguments);
  const { data: reply } = replyArgumentsSchema.safeParse(
    calls.find(({ name }) => name === REPLY_TOOL_NAME)?.arguments ?? {},
  );
  if (!reply) {
    throw new ModelError(`The arguments of ${REPLY_TOOL_NAME} are invalid`);
  }
  const writeCall = calls.find(
    ({ name }) =>
      isWriteAllowed && WRITE_TOOLS.some(tool => tool.name === name),
  );
  const { answer, mentions } = extractMentions(
    reply.answer || modelReply.text,
    context.properties,
    aliases,
  );
  if (!answer && !reply.draft && !writeCall) {
    throw new ModelError('The reply has no answer, draft or permitted action');
  }

  const findId = (records: { id: string }[], alias = '') =>
    records.find(({ id }) => id === aliases.resolveId(alias))?.id;
  // A reply in plain text cites nothing, so the properties that it names are its sources.
  const sourceIds =
    reply.sourceIds.length > 0
      ? reply.sourceIds.map(alias => aliases.resolveId(alias))
      : mentions.map(({ propertyId }) => propertyId);
  return {
    answer,
    mentions,
    sources: selectSources(sourceIds, context),
    draft: reply.draft || null,
    draftTarget: reply.draft
      ? {
          propertyId: findId(context.properties, reply.draftPropertyId),
          contactId: findId(context.contacts, reply.draftContactId),
        }
      : undefined,
    proposedAction: writeCall
      ? groundAction(writeCall, context, aliases)
      : null,
  };
}
