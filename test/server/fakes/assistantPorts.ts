import { ruleBasedClient } from '../../../dev/server/assistant/ruleBasedClient';
import type {
  AssistantPorts,
  ModelReply,
  ModelRequest,
} from '../../../server/src/features/assistant';

/** Records every request. Without a queued reply, it answers like the development stand-in. */
function createFakeAssistantClient() {
  const requests: ModelRequest[] = [];
  const queuedReplies: (ModelReply | Error)[] = [];
  return {
    providerName: 'Example AI',
    requests,
    queueReply: (reply: ModelReply | Error) => void queuedReplies.push(reply),
    async requestReply(request: ModelRequest): Promise<ModelReply> {
      requests.push(request);
      const reply = queuedReplies.shift();
      if (reply instanceof Error) {
        throw reply;
      }
      return reply ?? ruleBasedClient.requestReply(request);
    },
  };
}

export function createFakeAssistantPorts() {
  return {
    assistantClient: createFakeAssistantClient(),
  } satisfies AssistantPorts;
}
