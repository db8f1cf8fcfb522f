import { createAssistantPorts } from '../createAssistantPorts';

function createClient(environment: object) {
  return createAssistantPorts({
    ASSISTANT_BASE_URL: 'https://api.eu.mistral.ai/v1',
    ASSISTANT_API_KEY: 'test-key',
    ASSISTANT_MODEL: 'test-model',
    ...environment,
  }).assistantClient;
}

it('has no default provider', () => {
  expect(createAssistantPorts({})).toEqual({ assistantClient: null });
});

it('names the provider of an EU endpoint', () => {
  expect(createClient({}).providerName).toBe('Mistral AI');
});

it.each([
  'https://api.mistral.ai/v1',
  'https://api.openai.com/v1',
  'http://api.eu.mistral.ai/v1',
  'https://api.eu.mistral.ai.example.org/v1',
  'https://api.eu.mistral.ai@example.org/v1',
])('refuses %s', url => {
  expect(() => createClient({ ASSISTANT_BASE_URL: url })).toThrow(
    'is not a documented EU endpoint',
  );
});

it('accepts a self-hosted endpoint without a key', () => {
  const client = createClient({
    ASSISTANT_BASE_URL: 'http://model.test/v1',
    ASSISTANT_SELF_HOSTED: 'true',
    ASSISTANT_API_KEY: '',
  });

  expect(client.providerName).toBe('Giebel');
});

it.each(['ASSISTANT_API_KEY', 'ASSISTANT_MODEL'])('requires %s', name => {
  expect(() => createClient({ [name]: '' })).toThrow(`${name}: required`);
});
