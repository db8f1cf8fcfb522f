import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import type { ChatMessage } from '../domain/chatMessage';

export function buildAnswer(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'answer',
    role: 'assistant',
    text: 'Here you are.',
    sources: [],
    draft: null,
    proposedAction: null,
    at: TEST_NOW,
    ...overrides,
  };
}
