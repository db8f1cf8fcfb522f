import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';
import { refreshTokens } from '../../../db/schema/sessions';
import { DEFAULT_RATE_LIMITS } from '../../../http/rateLimiter';
import { findPasswordUser } from '../credentialService';

const testServer = setUpTestServer(() => ({ rateLimits: DEFAULT_RATE_LIMITS }));

function postJson(url, body, remoteAddress) {
  return testServer.server.inject({ method: 'POST', url, body, remoteAddress });
}

function postRefresh(refreshToken) {
  return postJson('/auth/refresh', { refreshToken });
}

describe('POST /auth/register', () => {
  it('stores the password as an argon2id hash', async () => {
    const { email } = await registerTestUser(testServer);

    expect(
      (await findPasswordUser(testServer.database, email)).passwordHash,
    ).toMatch(/^\$argon2id\$/);
  });

  it('stores displayName in the settings record', async () => {
    const { accessToken } = (
      await postJson('/auth/register', {
        email: 'name@example.org',
        password: 'long enough',
        displayName: 'Lena',
      })
    ).json();

    const response = await testServer.server.inject({
      url: '/changes?since=0',
      headers: { authorization: `Bearer ${accessToken}` },
    });

    expect(response.json().changes).toMatchObject([
      { entity: 'settings', record: { displayName: 'Lena' } },
    ]);
  });

  it('refuses a registered address in another letter case', async () => {
    const { email, password } = await registerTestUser(testServer);

    const response = await postJson('/auth/register', {
      email: email.toUpperCase(),
      password,
    });

    expect([response.statusCode, response.json().code]).toEqual([
      409,
      'email_taken',
    ]);
  });

  it('refuses a short password', async () => {
    const response = await postJson('/auth/register', {
      email: 'short@example.org',
      password: '1234567',
    });

    expect([response.statusCode, response.json().code]).toEqual([
      400,
      'invalid_request',
    ]);
  });

  it('limits registrations per client address', async () => {
    const responses = await Promise.all(
      Array.from({ length: 31 }, (_, index) =>
        postJson(
          '/auth/register',
          { email: `user${index}@example.org`, password: 'long enough' },
          '127.0.0.2',
        ),
      ),
    );

    expect(
      responses.filter(response => response.statusCode === 429),
    ).toHaveLength(1);
  });
});

describe('POST /auth/login', () => {
  it('accepts the address with capitals and a trailing space', async () => {
    const { id, email, password } = await registerTestUser(testServer);

    const response = await postJson('/auth/login', {
      email: `${email.toUpperCase()} `,
      password,
    });

    expect(response.json().account.id).toBe(id);
  });

  it('answers a wrong password like an unknown address', async () => {
    const { email } = await registerTestUser(testServer);

    const responses = await Promise.all(
      [email, 'unknown@example.org'].map(address =>
        postJson('/auth/login', { email: address, password: 'wrong' }),
      ),
    );

    const expected = {
      code: 'invalid_credentials',
      message: 'email or password is incorrect',
    };
    expect(responses.map(response => response.json())).toEqual([
      expected,
      expected,
    ]);
  });

  it('blocks an address after ten failures', async () => {
    const { email, password } = await registerTestUser(testServer);
    await Promise.all(
      Array.from({ length: 10 }, () =>
        postJson('/auth/login', { email, password: 'wrong' }),
      ),
    );

    const response = await postJson('/auth/login', { email, password });

    expect(response.json().code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts a token again while no successor has been used', async () => {
    const { refreshToken } = await registerTestUser(testServer);
    await postRefresh(refreshToken);

    expect((await postRefresh(refreshToken)).statusCode).toBe(200);
  });

  it('keeps a successor valid when the request that issued it is duplicated', async () => {
    const { refreshToken } = await registerTestUser(testServer);
    const successor = (await postRefresh(refreshToken)).json().refreshToken;
    await postRefresh(refreshToken);

    expect((await postRefresh(successor)).statusCode).toBe(200);
  });

  it('refuses a token whose successor has been used', async () => {
    const { refreshToken } = await registerTestUser(testServer);
    await postRefresh((await postRefresh(refreshToken)).json().refreshToken);

    expect((await postRefresh(refreshToken)).statusCode).toBe(401);
  });

  it('refuses a token after 90 idle days', async () => {
    const { refreshToken } = await registerTestUser(testServer);
    testServer.clock.setTime('2027-04-09T09:00:00Z');

    expect((await postRefresh(refreshToken)).statusCode).toBe(401);
  });

  it('stores no token in plain text', async () => {
    const { refreshToken } = await registerTestUser(testServer);

    expect(
      JSON.stringify(await testServer.database.select().from(refreshTokens)),
    ).not.toContain(refreshToken);
  });
});

describe('an access token', () => {
  it('expires after 15 minutes', async () => {
    const user = await registerTestUser(testServer);
    testServer.clock.advanceTime(15 * 60_000);

    expect((await user.sendRequest('GET', '/account')).statusCode).toBe(401);
  });

  it('stops working on sign-out', async () => {
    const user = await registerTestUser(testServer);
    await postJson('/auth/logout', { refreshToken: user.refreshToken });

    expect((await user.sendRequest('GET', '/account')).statusCode).toBe(401);
  });
});
