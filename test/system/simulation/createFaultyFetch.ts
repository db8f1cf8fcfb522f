import type { FastifyInstance, InjectOptions } from 'fastify';
import type { SeededRandom } from '../../factories/seededRandom';

const FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicate',
  'errorBeforeCommit',
  'errorAfterCommit',
  'shortPage',
  'concurrentEdit',
] as const;
const FAULT_PERCENT = 45;

interface FaultyFetchOptions {
  server: FastifyInstance;
  random: SeededRandom;
  isFaulty(): boolean;
  /** Called between the server's commit and the arrival of its response. */
  runConcurrentEdit(): Promise<void>;
}

/** Returns a fetch function that reaches server through an unreliable network. */
export function createFaultyFetch({
  server,
  random,
  isFaulty,
  runConcurrentEdit,
}: FaultyFetchOptions) {
  return async (
    url: string,
    { method, headers, body }: RequestInit,
  ): Promise<Response> => {
    const fault =
      isFaulty() && random.nextInteger(100) < FAULT_PERCENT
        ? random.pickElement(FAULTS)
        : null;

    async function sendRequest(path = url): Promise<Response> {
      const response = await server.inject({
        method,
        url: path,
        headers,
        body,
      } as InjectOptions);
      return new Response(response.body, { status: response.statusCode });
    }

    switch (fault) {
      case 'lostRequest':
        throw new TypeError('Network request failed');
      case 'lostResponse':
        await sendRequest();
        throw new TypeError('Network request failed');
      case 'duplicate':
        await sendRequest();
        return sendRequest();
      case 'errorBeforeCommit':
        return new Response(null, { status: 503 });
      case 'errorAfterCommit':
        await sendRequest();
        return new Response(null, { status: 502 });
      case 'shortPage':
        return sendRequest(url.replace(/limit=\d+/, 'limit=2'));
      case 'concurrentEdit':
        return sendRequest().finally(runConcurrentEdit);
      default:
        return sendRequest();
    }
  };
}
