import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIError, RateLimitError } from 'openai';
import {
  ModelError,
  type AssistantClient,
  type ModelRequest,
} from './AssistantClient';
import { parseCompletion } from './parseCompletion';

const MAX_REPLY_TOKEN_COUNT = 4000;

interface ChatCompletionsOptions {
  providerName: string;
  baseUrl: string;
  apiKey?: string;
  model: string;
  /** Mistral knows only max_tokens, and OpenAI's reasoning models only max_completion_tokens. */
  maxTokensField: 'max_tokens' | 'max_completion_tokens';
  timeoutMs: number;
  retryDelayMs: number;
}

/** Speaks the OpenAI-compatible chat-completions protocol. */
export function createChatCompletionsClient(
  options: ChatCompletionsOptions,
): AssistantClient {
  const client = new OpenAI({
    baseURL: options.baseUrl,
    // The library requires a key. A server without authentication ignores it.
    apiKey: options.apiKey ?? 'none',
    // The library's retry waits for any Retry-After, and cannot be aborted meanwhile.
    maxRetries: 0,
    // Otherwise OPENAI_LOG=debug would log prompts.
    logLevel: 'off',
    // A redirect could lead out of the EU.
    fetchOptions: { redirect: 'error' },
  });

  async function fetchCompletion(
    { instructions, input, tools }: ModelRequest,
    signal: AbortSignal,
  ): Promise<unknown> {
    const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
      model: options.model,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: input },
      ],
      tools: tools.map(tool => ({ type: 'function', function: tool })),
      tool_choice: 'auto',
      [options.maxTokensField]: MAX_REPLY_TOKEN_COUNT,
    };
    try {
      return await client.chat.completions.create(body, { signal });
    } catch (error) {
      if (!(error instanceof RateLimitError)) {
        throw error;
      }
      await sleep(options.retryDelayMs, undefined, { signal });
      return client.chat.completions.create(body, { signal });
    }
  }

  /** The provider's own message is left out, since it can quote the prompt. */
  function describeFailure(error: unknown, signal: AbortSignal): string {
    if (signal.aborted) {
      return `The model provider did not reply within ${options.timeoutMs} ms`;
    }
    return error instanceof APIError && error.status
      ? `The model provider returned status ${error.status}`
      : 'The model provider sent no readable response';
  }

  return {
    providerName: options.providerName,
    async requestReply(request) {
      const signal = AbortSignal.timeout(options.timeoutMs);
      const completion = await fetchCompletion(request, signal).catch(
        (error: unknown) => {
          throw new ModelError(describeFailure(error, signal));
        },
      );
      return parseCompletion(completion);
    },
  };
}
