import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createSerialQueue, parseJson } from '../../../shared/infrastructure';
import type { KeyValueStorage } from '../../../shared/ports';
import {
  chatMessageSchema,
  type ChatAction,
  type ChatMessage,
} from '../domain/chatMessage';

const STORAGE_KEY = 'assistantThread';
/** Even, so that a question stays with its answer. It keeps the stored value under Android's 2 MB. */
const MAX_MESSAGE_COUNT = 60;

const storedThreadSchema = z
  .object({ messages: z.array(chatMessageSchema), hasSeenConsent: z.boolean() })
  .catch({ messages: [], hasSeenConsent: false });
type StoredThread = z.infer<typeof storedThreadSchema>;

export async function loadChatMessages(
  storage: KeyValueStorage,
): Promise<ChatMessage[]> {
  const text = await storage.getItem(STORAGE_KEY);
  return storedThreadSchema.parse(parseJson(text)).messages;
}

/** The conversation, which exists only in the user's storage on this device. */
export class ChatThread {
  readonly state = createStore<StoredThread & { isLoaded: boolean }>(() => ({
    messages: [],
    hasSeenConsent: false,
    isLoaded: false,
  }));
  private readonly enqueueWrite = createSerialQueue();
  private isOpen = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onSaveFailure: () => void,
  ) {}

  /** An unreadable thread starts empty. */
  async open(): Promise<void> {
    this.isOpen = true;
    const text = await this.storage.getItem(STORAGE_KEY).catch(() => null);
    this.state.setState({
      ...storedThreadSchema.parse(parseJson(text)),
      isLoaded: true,
    });
  }

  /** Stops saving, so that an answer that arrives after sign-out leaves nothing on the device. */
  close(): void {
    this.isOpen = false;
  }

  listMessages(): ChatMessage[] {
    return this.state.getState().messages;
  }

  getAction(messageId: string): ChatAction | null | undefined {
    return this.listMessages().find(({ id }) => id === messageId)
      ?.proposedAction;
  }

  appendExchange(question: ChatMessage, answer: ChatMessage): Promise<void> {
    return this.saveChanges({
      messages: [...this.listMessages(), question, answer].slice(
        -MAX_MESSAGE_COUNT,
      ),
    });
  }

  setAction(messageId: string, proposedAction: ChatAction): Promise<void> {
    return this.saveChanges({
      messages: this.listMessages().map(message =>
        message.id === messageId ? { ...message, proposedAction } : message,
      ),
    });
  }

  clearMessages(): Promise<void> {
    return this.saveChanges({ messages: [] });
  }

  markConsentSeen(): Promise<void> {
    return this.saveChanges({ hasSeenConsent: true });
  }

  /** Never rejects: with full storage, the changes last until the app closes. */
  private saveChanges(changes: Partial<StoredThread>): Promise<void> {
    this.state.setState(changes);
    return this.enqueueWrite(async () => {
      const { isLoaded, ...thread } = this.state.getState();
      if (this.isOpen) {
        await this.storage.setItem(STORAGE_KEY, JSON.stringify(thread));
      }
    }).catch(this.onSaveFailure);
  }
}
