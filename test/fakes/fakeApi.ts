import {
  API_ERROR_STATUSES,
  applyOptimistically,
  type ApiErrorCode,
  type Account,
  type AccountUpdate,
  type Change,
  type Clock,
  type Mutation,
} from '@giebel/core';

interface RecordedRequest {
  /** For example "POST /sync". */
  route: string;
  body: unknown;
  query: URLSearchParams;
}

/** Returns the JSON body, or a Response for another status. Throwing simulates a network failure. */
type RouteHandler = (request: RecordedRequest) => unknown;

/** An in-memory API for screen tests. It accepts every mutation; a test adds routes with setHandler. */
export function createFakeApi(initialAccount: Account, clock: Clock) {
  let account = initialAccount;
  const changes: Change[] = [];
  const requests: RecordedRequest[] = [];

  function applyMutations(mutations: Mutation[]) {
    for (const mutation of mutations) {
      const { entity, recordId } = mutation;
      const stored = changes.findLast(
        change => change.recordId === recordId,
      )?.record;
      changes.push({
        entity,
        recordId,
        record: applyOptimistically(stored, mutation) ?? null,
      } as Change);
    }
    return { results: mutations.map(({ id }) => ({ id, status: 'applied' })) };
  }

  function updateAccount(fields: Partial<Account>): Account {
    account = { ...account, ...fields };
    return account;
  }

  const handlers: Record<string, RouteHandler> = {
    'POST /auth/login': () => ({
      accessToken: 'access',
      refreshToken: 'refresh',
      account,
    }),
    'POST /auth/logout': () => new Response(null, { status: 204 }),
    'GET /account': () => account,
    'PATCH /account': ({ body }) => {
      const {
        hasAiConsent = account.aiConsentAt !== null,
        aiWriteAllowed = account.aiWriteAllowed,
      } = body as AccountUpdate;
      return updateAccount({
        aiConsentAt: hasAiConsent ? clock.now().toISOString() : null,
        aiWriteAllowed: hasAiConsent && aiWriteAllowed,
      });
    },
    'POST /sync': ({ body }) =>
      applyMutations((body as { mutations: Mutation[] }).mutations),
    'GET /changes': ({ query }) => ({
      changes: changes.slice(Number(query.get('since'))),
      cursor: changes.length,
      hasMore: false,
      serverTime: clock.now(),
    }),
  };

  return {
    /** Simulates edits on another device. */
    applyMutations,
    updateAccount,
    listRequests: (route: string) =>
      requests.filter(request => request.route === route),
    setHandler(route: string, handler: RouteHandler) {
      handlers[route] = handler;
    },
    async fetch(url: string, { method, body }: RequestInit): Promise<Response> {
      const { pathname, searchParams } = new URL(url);
      const request = {
        route: `${method} ${pathname}`,
        body: typeof body === 'string' ? JSON.parse(body) : body,
        query: searchParams,
      };
      requests.push(request);
      const result = await (handlers[request.route]?.(request) ??
        new Response(null, { status: 404 }));
      return result instanceof Response
        ? result
        : new Response(JSON.stringify(result));
    },
  };
}

export function createErrorResponse(code: ApiErrorCode): Response {
  return new Response(JSON.stringify({ code, message: code }), {
    status: API_ERROR_STATUSES[code],
  });
}
