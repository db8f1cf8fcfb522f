import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { ModelError } from '../AssistantClient';
import { createChatCompletionsClient } from '../chatCompletionsClient';
import { listTools } from '../tools';

type Responder = (response: ServerResponse) => void;

const responders: Responder[] = [];
const receivedRequests = [];
const provider = createServer(async (request, response) => {
  const { url, headers } = request;
  const respond = responders.shift();
  receivedRequests.push({ url, headers, body: await json(request) });
  respond?.(response);
});

beforeAll(() => once(provider.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => {
  responders.length = 0;
  receivedRequests.length = 0;
});
afterAll(() => {
  provider.closeAllConnections();
  provider.close();
});

function sendText(text: string, status = 200, headers = {}): Responder {
  return response =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(text);
}

function sendMessage(message: object, finishReason = 'stop'): Responder {
  return sendText(
    JSON.stringify({ choices: [{ message, finish_reason: finishReason }] }),
  );
}

function sendToolCall(values: unknown): Responder {
  const call = {
    id: 'a1B2c3D4e',
    function: { name: 'reply', arguments: values },
  };
  return sendMessage({ content: null, tool_calls: [call] }, 'tool_calls');
}

function requestReply(replies: Responder[], options = {}) {
  responders.push(...replies);
  return createChatCompletionsClient({
    providerName: 'Mock',
    baseUrl: `http://127.0.0.1:${provider.address().port}/v1`,
    apiKey: 'test-key',
    model: 'test-model',
    maxTokensField: 'max_tokens',
    timeoutMs: 20_000,
    retryDelayMs: 0,
    ...options,
  }).requestReply({
    instructions: 'Rules',
    input: '{}',
    tools: listTools(false),
  });
}

const sendAnswer = sendMessage({ content: 'Hello', tool_calls: null });
const sendRateLimit = sendText('{}', 429, { 'retry-after': '3600' });

describe('the request', () => {
  it('goes to the chat-completions path with the key', async () => {
    await requestReply([sendAnswer]);

    expect(receivedRequests).toMatchObject([
      {
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer test-key' },
      },
    ]);
  });

  it('has only fields that every provider accepts', async () => {
    await requestReply([sendAnswer]);

    expect(receivedRequests[0].body).toEqual({
      model: 'test-model',
      messages: [
        { role: 'system', content: 'Rules' },
        { role: 'user', content: '{}' },
      ],
      tools: [
        {
          type: 'function',
          function: expect.objectContaining({ name: 'reply' }),
        },
      ],
      tool_choice: 'auto',
      max_tokens: 4000,
    });
  });

  it('uses the configured field for the token limit', async () => {
    await requestReply([sendAnswer], {
      maxTokensField: 'max_completion_tokens',
    });

    expect(receivedRequests[0].body.max_completion_tokens).toBe(4000);
  });
});

describe('the reply', () => {
  it('may be plain text', async () => {
    expect(await requestReply([sendAnswer])).toEqual({
      text: 'Hello',
      toolCalls: [],
    });
  });

  it('may be an array of chunks', async () => {
    const content = [
      { type: 'thinking', thinking: [{ type: 'text', text: 'Hm' }] },
      { type: 'text', text: 'Hel' },
      { type: 'text', text: 'lo' },
    ];

    expect((await requestReply([sendMessage({ content })])).text).toBe('Hello');
  });

  it.each(['{"answer":"Hello"}', { answer: 'Hello' }])(
    'may have the tool arguments %j',
    async values => {
      expect((await requestReply([sendToolCall(values)])).toolCalls).toEqual([
        { name: 'reply', arguments: { answer: 'Hello' } },
      ]);
    },
  );

  it('arrives after one 429, without waiting for a long Retry-After', async () => {
    expect((await requestReply([sendRateLimit, sendAnswer])).text).toBe(
      'Hello',
    );
  });
});

describe('a ModelError', () => {
  it.each(['length', 'model_length', 'error', 'content_filter'])(
    'reports the finish reason %s',
    async finishReason => {
      await expect(
        requestReply([sendMessage({ content: 'Hel' }, finishReason)]),
      ).rejects.toStrictEqual(
        new ModelError(`The reply ended with finish_reason ${finishReason}`),
      );
    },
  );

  it.each([
    ['a repeated 429', [sendRateLimit, sendRateLimit], 'returned status 429'],
    ['a server error', [sendText('', 500)], 'returned status 500'],
    [
      'a refusal, without its text',
      [sendText('{"error":{"message":"Rules"}}', 400)],
      'returned status 400',
    ],
    ['invalid JSON', [sendText('{"choices":[')], 'sent no readable response'],
    [
      'a closed connection',
      [response => response.destroy()],
      'sent no readable response',
    ],
    [
      'a redirect',
      [sendText('', 307, { location: '/elsewhere' }), sendAnswer],
      'sent no readable response',
    ],
    [
      'an HTML page',
      [sendText('<html>', 200, { 'content-type': 'text/html' })],
      'sent a malformed completion',
    ],
    ['no choice', [sendText('{"choices":[]}')], 'sent a malformed completion'],
    [
      'broken tool arguments',
      [sendToolCall('{"answer":')],
      'sent a malformed completion',
    ],
  ])('reports %s', async (_, replies, expectedReason) => {
    await expect(requestReply(replies)).rejects.toStrictEqual(
      new ModelError(`The model provider ${expectedReason}`),
    );
  });

  it.each([
    ['headers', () => undefined],
    ['body', response => response.writeHead(200).write('{')],
  ])('reports a timeout while waiting for the %s', async (_, respond) => {
    await expect(
      requestReply([respond], { timeoutMs: 200 }),
    ).rejects.toStrictEqual(
      new ModelError('The model provider did not reply within 200 ms'),
    );
  });
});
