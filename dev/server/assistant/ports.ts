import type { AssistantPorts } from '../../../server/src/features/assistant';

export function createDevAssistantPorts(): AssistantPorts {
  return {};
}
