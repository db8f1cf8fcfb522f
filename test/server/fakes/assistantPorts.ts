import type { AssistantPorts } from '../../../server/src/features/assistant';

export function createFakeAssistantPorts() {
  return {} satisfies AssistantPorts;
}
