import { z } from 'zod';
import { ModelError, type ModelReply } from './AssistantClient';

const FAILED_FINISH_REASONS = [
  'length',
  'model_length',
  'error',
  'content_filter',
];

/** Mistral may send an array of chunks, of which only the text chunks are the reply. */
const contentSchema = z.union([
  z.string(),
  z
    .array(z.object({ type: z.string(), text: z.string().optional() }))
    .transform(chunks =>
      chunks.map(({ type, text }) => (type === 'text' ? text : '')).join(''),
    ),
]);

/** The protocol specifies JSON text, but Mistral may send the object itself. */
const argumentsSchema = z.preprocess(
  value => {
    try {
      return typeof value === 'string' ? JSON.parse(value) : value;
    } catch {
      return undefined;
    }
  },
  z.record(z.string(), z.unknown()),
);

const toolCallSchema = z.object({
  function: z.object({ name: z.string(), arguments: argumentsSchema }),
});

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({
        content: contentSchema.nullish(),
        tool_calls: z.array(toolCallSchema).nullish(),
      }),
    }),
  ),
});

export function parseCompletion(completion: unknown): ModelReply {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) {
    throw new ModelError('The model provider sent a malformed completion');
  }
  const { finish_reason: finishReason, message } = choice;
  if (finishReason && FAILED_FINISH_REASONS.includes(finishReason)) {
    throw new ModelError(`The reply ended with finish_reason ${finishReason}`);
  }
  return {
    text: message.content ?? '',
    toolCalls: (message.tool_calls ?? []).map(call => call.function),
  };
}
