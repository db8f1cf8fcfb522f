import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { findPasswordUser, startSession } from '../../auth';
import { setUpIdentityServer } from './setUpIdentityServer';

const NEW_PASSWORD = 'a new password';

const { testServer, postJson, requestResetCode } = setUpIdentityServer();

function changePassword(user, currentPassword = user.password) {
  return user.sendRequest('POST', '/account/password', {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });
}

function postLogin(email, password) {
  return postJson('/auth/login', { email, password });
}

describe('POST /account/password', () => {
  it('replaces the password', async () => {
    const user = await registerTestUser(testServer);

    await changePassword(user);

    expect((await postLogin(user.email, user.password)).statusCode).toBe(401);
    expect((await postLogin(user.email, NEW_PASSWORD)).statusCode).toBe(200);
  });

  it('keeps the current session', async () => {
    const user = await registerTestUser(testServer);

    await changePassword(user);

    expect((await user.sendRequest('GET', '/account')).statusCode).toBe(200);
  });

  it('ends the other sessions', async () => {
    const user = await registerTestUser(testServer);
    const otherSession = (await postLogin(user.email, user.password)).json();

    await changePassword(user);

    expect((await postJson('/auth/refresh', otherSession)).json().code).toBe(
      'invalid_refresh_token',
    );
  });

  it('refuses a sign-in that verified the old password before the change', async () => {
    const user = await registerTestUser(testServer);
    const verifiedUser = await findPasswordUser(
      testServer.database,
      user.email,
    );

    await changePassword(user);

    await expect(startSession(testServer, verifiedUser)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('invalidates a pending reset code', async () => {
    const user = await registerTestUser(testServer);
    const code = await requestResetCode(user.email);

    await changePassword(user);

    const response = await postJson('/auth/password-reset/confirm', {
      email: user.email,
      code,
      newPassword: 'a third password',
    });
    expect(response.json().code).toBe('invalid_reset_code');
  });

  it('refuses a wrong currentPassword with 403, which triggers no token refresh', async () => {
    const user = await registerTestUser(testServer);

    const response = await changePassword(user, 'wrong');

    expect([response.statusCode, response.json().code]).toEqual([
      403,
      'incorrect_password',
    ]);
  });

  it('blocks a user after ten attempts', async () => {
    const user = await registerTestUser(testServer);
    await Promise.all(
      Array.from({ length: 10 }, () => changePassword(user, 'wrong')),
    );

    expect((await changePassword(user)).json().code).toBe('rate_limited');
  });
});
