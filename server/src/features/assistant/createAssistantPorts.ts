import { MODEL_TIMEOUT_MS } from '@giebel/core';
import { z } from 'zod';
import { ConfigError, parseEnvironment, type Environment } from '../../config';
import type { AssistantPorts } from './AssistantClient';
import { createChatCompletionsClient } from './chatCompletionsClient';

const RETRY_DELAY_MS = 1000;

/** Hosts that their provider documents as processing in the EU. An Azure host does not reveal its region. */
const PROVIDER_BY_EU_HOST = new Map([
  ['api.eu.mistral.ai', 'Mistral AI'],
  ['api.scaleway.ai', 'Scaleway'],
  ['openai.inference.de-txl.ionos.com', 'IONOS'],
  ['oai.endpoints.kepler.ai.cloud.ovh.net', 'OVHcloud'],
  ['api.openai-compat.model-serving.eu01.onstackit.cloud', 'STACKIT'],
  ['eu.api.openai.com', 'OpenAI'],
]);

const assistantEnvironmentSchema = z
  .object({
    ASSISTANT_BASE_URL: z.url({ protocol: /^https?$/ }),
    ASSISTANT_MODEL: z.string('required when ASSISTANT_BASE_URL is set'),
    ASSISTANT_API_KEY: z.string().optional(),
    ASSISTANT_SELF_HOSTED: z.stringbool().default(false),
    ASSISTANT_PROVIDER_NAME: z.string().default('Giebel'),
    ASSISTANT_MAX_TOKENS_FIELD: z
      .enum(['max_tokens', 'max_completion_tokens'])
      .default('max_tokens'),
  })
  .refine(config => config.ASSISTANT_SELF_HOSTED || config.ASSISTANT_API_KEY, {
    path: ['ASSISTANT_API_KEY'],
    message: 'required unless ASSISTANT_SELF_HOSTED is true',
  });

export function createAssistantPorts(environment: Environment): AssistantPorts {
  if (!environment.ASSISTANT_BASE_URL) {
    return { assistantClient: null };
  }
  const config = parseEnvironment(assistantEnvironmentSchema, environment);
  const { protocol, host, origin } = new URL(config.ASSISTANT_BASE_URL);
  const euProviderName =
    protocol === 'https:' ? PROVIDER_BY_EU_HOST.get(host) : undefined;
  if (!euProviderName && !config.ASSISTANT_SELF_HOSTED) {
    const euHosts = Array.from(PROVIDER_BY_EU_HOST.keys()).join(', ');
    throw new ConfigError(
      `ASSISTANT_BASE_URL: ${origin} is not a documented EU endpoint. Use https with one of ${euHosts}, or set ASSISTANT_SELF_HOSTED=true for your own deployment in the EU`,
    );
  }
  return {
    assistantClient: createChatCompletionsClient({
      providerName: euProviderName ?? config.ASSISTANT_PROVIDER_NAME,
      baseUrl: config.ASSISTANT_BASE_URL,
      apiKey: config.ASSISTANT_API_KEY,
      model: config.ASSISTANT_MODEL,
      maxTokensField: config.ASSISTANT_MAX_TOKENS_FIELD,
      timeoutMs: MODEL_TIMEOUT_MS,
      retryDelayMs: RETRY_DELAY_MS,
    }),
  };
}
