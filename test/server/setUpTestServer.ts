import type { ServerDependencies } from '../../server/src/app';
import { TEST_NOW } from '../fakes/fakeClock';
import { createTestServer, type TestServer } from './createTestServer';

/** Gives the enclosing test file one server. The returned object is filled in before the first test. */
export function setUpTestServer(
  createOverrides: () =>
    | Partial<ServerDependencies>
    | Promise<Partial<ServerDependencies>> = () => ({}),
): TestServer {
  const testServer = {} as TestServer;
  beforeAll(async () => {
    Object.assign(testServer, await createTestServer(await createOverrides()));
  });
  beforeEach(() => testServer.clock.setTime(TEST_NOW));
  afterAll(() => testServer.server.close());
  return testServer;
}
