import { randomUUID } from 'node:crypto';
import type {
  Change,
  ChangesPage,
  MutationResult,
  Plan,
  SignInResponse,
} from '@giebel/core';
import { eq } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { users } from '../../server/src/db/schema/users';
import type { TestServer } from './createTestServer';

/** Registers a new user and returns functions that call the API with that user's token. */
export async function registerTestUser(
  { server, database }: TestServer,
  plan: Plan = 'premium',
) {
  const credentials = {
    email: `${randomUUID()}@example.org`,
    password: randomUUID(),
  };
  const response = await server.inject({
    method: 'POST',
    url: '/auth/register',
    body: credentials,
  });
  const { accessToken, refreshToken, account } =
    response.json<SignInResponse>();
  let currentAccessToken = accessToken;

  /** Starts another session, which later requests use. */
  async function signInAgain(): Promise<SignInResponse> {
    const session: SignInResponse = (
      await server.inject({
        method: 'POST',
        url: '/auth/login',
        body: credentials,
      })
    ).json();
    currentAccessToken = session.accessToken;
    return session;
  }

  async function setPlan(
    newPlan: Plan,
    planExpiresAt: Date | null = null,
  ): Promise<void> {
    await database
      .update(users)
      .set({ plan: newPlan, planExpiresAt })
      .where(eq(users.id, account.id));
  }

  function sendRequest(
    method: InjectOptions['method'],
    url: string,
    body?: InjectOptions['body'],
    headers = {},
  ) {
    return server.inject({
      method,
      url,
      body,
      headers: { authorization: `Bearer ${currentAccessToken}`, ...headers },
    });
  }

  async function pushMutations(
    mutations: unknown[],
  ): Promise<MutationResult[]> {
    return (await sendRequest('POST', '/sync', { mutations })).json<{
      results: MutationResult[];
    }>().results;
  }

  async function pullPage(since = 0, limit = 1000): Promise<ChangesPage> {
    return (
      await sendRequest('GET', `/changes?since=${since}&limit=${limit}`)
    ).json();
  }

  /** Returns null for a deleted record and undefined for an unknown one. */
  async function pullRecord(
    recordId: string,
  ): Promise<Change['record'] | undefined> {
    return (await pullPage()).changes.find(
      change => change.recordId === recordId,
    )?.record;
  }

  await setPlan(plan);
  return {
    id: account.id,
    ...credentials,
    accessToken,
    refreshToken,
    setPlan,
    signInAgain,
    sendRequest,
    pushMutations,
    pullPage,
    pullRecord,
  };
}
