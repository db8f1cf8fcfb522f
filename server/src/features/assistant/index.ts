export {
  type AssistantClient,
  type AssistantPorts,
  type ModelReply,
  type ModelRequest,
  type ToolCall,
} from './AssistantClient';
export { createAssistantPorts } from './createAssistantPorts';
export type { ModelInput } from './modelInput';
export { assistantRoutes } from './routes';
export type { ReplyArguments } from './tools';
