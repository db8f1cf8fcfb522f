export {
  ModelError,
  type AssistantClient,
  type ModelReply,
  type ModelRequest,
  type ToolCall,
} from './AssistantClient';
export type { ModelInput } from './modelInput';
export { createAssistantPorts, type AssistantPorts } from './ports';
export { assistantRoutes } from './routes';
export type { ReplyArguments } from './tools';
