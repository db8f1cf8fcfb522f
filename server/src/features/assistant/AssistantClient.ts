export interface ToolDefinition {
  name: string;
  description: string;
  /** A JSON Schema. */
  parameters: Record<string, unknown>;
}

export interface ModelRequest {
  instructions: string;
  /** A ModelInput as JSON. */
  input: string;
  tools: ToolDefinition[];
}

export interface ToolCall {
  name: string;
  arguments: Record<string, unknown>;
}

export interface ModelReply {
  text: string;
  toolCalls: ToolCall[];
}

export interface AssistantClient {
  /** Who processes the data. The consent sheet shows it. */
  providerName: string;
  /** Rejects with ModelError. */
  requestReply(request: ModelRequest): Promise<ModelReply>;
}

export interface AssistantPorts {
  /** Null while ASSISTANT_BASE_URL is not set. */
  assistantClient: AssistantClient | null;
}

/** The model gave no usable reply. The message is logged, so it must quote neither prompt nor reply. */
export class ModelError extends Error {}
