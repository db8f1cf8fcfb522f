import { createMemoryStorage } from '../../../../test/fakes/memoryStorage';
import { ChatThread } from '../infrastructure/ChatThread';
import { buildAnswer } from './buildAnswer';

describe('ChatThread', () => {
  async function openThread(storage = createMemoryStorage()) {
    const thread = new ChatThread(storage, jest.fn());
    await thread.open();
    return { thread, storage };
  }

  it('stores nothing once the session has ended', async () => {
    const { thread, storage } = await openThread();
    thread.close();

    await thread.appendExchange(buildAnswer({ role: 'user' }), buildAnswer());

    expect(storage.values.size).toBe(0);
  });

  it('starts empty when the stored thread is unreadable', async () => {
    const { thread } = await openThread(
      createMemoryStorage(new Map([['assistantThread', '{']])),
    );

    expect(thread.listMessages()).toEqual([]);
  });
});
