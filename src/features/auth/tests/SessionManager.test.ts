import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { buildAccount } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  createErrorResponse,
  createFakeApi,
} from '../../../../test/fakes/fakeApi';
import { deleteAccount } from '../application/accountUseCases';
import { SessionManager } from '../application/SessionManager';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

/** Signs in to an API that refuses the initial access token and accepts a refreshed one. */
async function signInWithStaleAccessToken() {
  const account = buildAccount();
  const services = createFakeServices('http://api.test');
  const api = createFakeApi(account, services.clock);
  api.setHandler('POST /auth/refresh', () => NEW_TOKENS);
  services.fetch = async (url, options) =>
    options.headers.authorization === 'Bearer access'
      ? createErrorResponse('unauthorized')
      : api.fetch(url, options);

  async function launchManager() {
    const queryClient = new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity } },
    });
    const sessionManager = new SessionManager(services, queryClient);
    await sessionManager.restoreSession();
    return sessionManager;
  }

  const manager = await launchManager();
  await manager.signIn('/auth/login', {});
  const { session } = manager.state.getState();
  const requestAccount = () =>
    session.api.sendRequest({
      method: 'GET',
      path: '/account',
      responseSchema: z.unknown(),
    });
  return {
    account,
    services,
    api,
    manager,
    session,
    launchManager,
    requestAccount,
  };
}

function rejectWithError() {
  return Promise.reject(new Error('simulated failure'));
}

describe('after a 401', () => {
  it('shares one refresh among concurrent requests', async () => {
    const { account, api, requestAccount } = await signInWithStaleAccessToken();

    const results = await Promise.all([requestAccount(), requestAccount()]);

    expect(results).toEqual([account, account]);
    expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stores the refreshed tokens', async () => {
    const { services, requestAccount } = await signInWithStaleAccessToken();

    await requestAccount();

    expect(await services.tokenStore.loadTokens()).toMatchObject(NEW_TOKENS);
  });

  it('does not refresh again when the repeated request is refused too', async () => {
    const { api, requestAccount } = await signInWithStaleAccessToken();
    api.setHandler('GET /account', () => createErrorResponse('unauthorized'));

    await expect(requestAccount()).rejects.toMatchObject({ status: 401 });

    expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it.each([
    ['a network failure', rejectWithError],
    ['a server error', () => createErrorResponse('internal_error')],
    ['a rate limit', () => createErrorResponse('rate_limited')],
    ["a proxy's 401", () => new Response('Unauthorized', { status: 401 })],
    ["a captive portal's page", () => new Response('<html></html>')],
  ])('stays signed in when the refresh meets %s', async (_cause, handler) => {
    const { api, manager, session, requestAccount } =
      await signInWithStaleAccessToken();
    api.setHandler('POST /auth/refresh', handler);

    await expect(requestAccount()).rejects.toThrow();

    expect(manager.state.getState().session).toBe(session);
  });

  it("keeps the next user's tokens when a refresh answers late", async () => {
    const { api, services, manager, requestAccount } =
      await signInWithStaleAccessToken();
    api.setHandler('POST /auth/refresh', async () => {
      await manager.signOut();
      api.updateAccount({ id: 'next-user' });
      await manager.signIn('/auth/login', {});
      return NEW_TOKENS;
    });

    await requestAccount();

    expect(await services.tokenStore.loadTokens()).toMatchObject({
      userId: 'next-user',
    });
  });
});

describe('restoreSession', () => {
  it('treats an unreadable keychain entry as an expired sign-in', async () => {
    const { account, services, launchManager } =
      await signInWithStaleAccessToken();
    services.tokenStore.loadTokens = rejectWithError;

    expect((await launchManager()).state.getState()).toEqual({
      session: null,
      expiredAccount: account,
    });
  });

  it('removes the tokens that an earlier installation left', async () => {
    const { services, launchManager } = await signInWithStaleAccessToken();
    await services.openStorage('giebel-device').clear();

    await launchManager();

    expect(await services.tokenStore.loadTokens()).toBeNull();
  });
});

describe('signOut', () => {
  it('ends the session on the server', async () => {
    const { api, manager } = await signInWithStaleAccessToken();

    await manager.signOut();

    expect(api.listRequests('POST /auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh' } },
    ]);
  });

  it('holds after a restart although the network and the keychain failed', async () => {
    const { api, services, manager, launchManager } =
      await signInWithStaleAccessToken();
    api.setHandler('POST /auth/logout', rejectWithError);
    services.tokenStore.clearTokens = rejectWithError;

    await manager.signOut();

    expect((await launchManager()).state.getState()).toEqual({
      session: null,
      expiredAccount: null,
    });
  });

  it('does not undo a sign-in that starts during its cleanup', async () => {
    const { manager, session, launchManager } =
      await signInWithStaleAccessToken();
    session.storage.clear = () => new Promise(resolve => setImmediate(resolve));

    await Promise.all([manager.signOut(), manager.signIn('/auth/login', {})]);

    expect((await launchManager()).state.getState().session).not.toBeNull();
  });
});

describe('deleteAccount', () => {
  it('clears the device although another request has already ended the session', async () => {
    const { api, manager, session, requestAccount } =
      await signInWithStaleAccessToken();
    await session.storage.setItem('chat', '[]');
    api.setHandler('DELETE /account', async () => {
      api.setHandler('GET /account', () => createErrorResponse('unauthorized'));
      api.setHandler('POST /auth/refresh', () =>
        createErrorResponse('invalid_refresh_token'),
      );
      await Promise.allSettled([requestAccount()]);
      return new Response(null, { status: 204 });
    });

    await deleteAccount(session.api, manager);

    expect(await session.storage.getAllKeys()).toEqual([]);
  });
});
