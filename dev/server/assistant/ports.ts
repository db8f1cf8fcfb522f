import {
  createAssistantPorts,
  type AssistantPorts,
} from '../../../server/src/features/assistant';
import { ruleBasedClient } from './ruleBasedClient';

/** Uses the real model when ASSISTANT_BASE_URL is set. */
export function createDevAssistantPorts(): AssistantPorts {
  const { assistantClient } = createAssistantPorts(process.env);
  return { assistantClient: assistantClient ?? ruleBasedClient };
}
