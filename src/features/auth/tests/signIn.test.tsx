import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  fillField,
  pressButton,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import { createErrorResponse } from '../../../../test/fakes/fakeApi';

const DASHBOARD_TEXT = 'Add your first property';

/** Starts the app signed out, against an API that accepts every way of signing in. */
async function renderSignIn(appleAuthOverrides = {}) {
  const app = await renderApp({
    isSignedOut: true,
    beforeLaunch: ({ services }) =>
      Object.assign(services.appleAuth, appleAuthOverrides),
  });
  const { api, account } = app;
  const acceptSignIn = () => ({ accessToken: 'a', refreshToken: 'r', account });
  api.setHandler('POST /auth/register', acceptSignIn);
  api.setHandler('POST /auth/apple', acceptSignIn);
  api.setHandler('POST /auth/password-reset/confirm', acceptSignIn);
  api.setHandler('POST /auth/apple/nonce', () => ({ nonce: 'n1' }));
  api.setHandler(
    'POST /auth/password-reset',
    () => new Response(null, { status: 204 }),
  );
  return app;
}

async function submitCredentials(buttonLabel: string) {
  await fillField('E-mail', 'Lena@example.org ');
  await fillField('Password', 'long enough');
  await pressButton(buttonLabel);
}

describe('password sign-in', () => {
  it('stays signed in after an offline restart', async () => {
    const { setOnline, restartApp } = await renderSignIn();
    await submitCredentials('Sign in');

    await setOnline(false);
    await restartApp();

    expect(screen.getByText(DASHBOARD_TEXT)).toBeOnTheScreen();
  });

  it('reports wrong credentials', async () => {
    const { api } = await renderSignIn();
    api.setHandler('POST /auth/login', () =>
      createErrorResponse('invalid_credentials'),
    );

    await submitCredentials('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The e-mail address or password is not correct.',
    );
  });

  it('reports a network failure and keeps the input', async () => {
    const { api } = await renderSignIn();
    api.setHandler('POST /auth/login', () => Promise.reject(new TypeError()));

    await submitCredentials('Sign in');

    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
  });

  it('registers with the name and the normalized address', async () => {
    const { api } = await renderSignIn();
    await selectTab('Create account');
    await fillField('Name', 'Lena Sommer');

    await submitCredentials('Create account');

    expect(api.listRequests('POST /auth/register')[0].body).toEqual({
      displayName: 'Lena Sommer',
      email: 'lena@example.org',
      password: 'long enough',
    });
  });
});

describe('Sign in with Apple', () => {
  it('is offered on iOS only', async () => {
    await renderSignIn();

    expect(screen.queryAllByRole('button', { name: /Apple/i })).toHaveLength(
      Platform.select({ ios: 1, android: 0 }),
    );
  });

  it("signs in with the credential for the server's nonce", async () => {
    const { api } = await renderSignIn({ isSupported: true });

    await pressButton(/Apple/i);

    expect(api.listRequests('POST /auth/apple')[0].body).toEqual({
      nonce: 'n1',
      identityToken: 'token-for-n1',
      authorizationCode: 'code',
      displayName: 'Lena Sommer',
    });
    expect(screen.getByText(DASHBOARD_TEXT)).toBeOnTheScreen();
  });

  it('sends the name again after a failed first attempt', async () => {
    const { api } = await renderSignIn({ isSupported: true });
    api.setHandler('POST /auth/apple', () => Promise.reject(new TypeError()));

    await pressButton(/Apple/i);
    await pressButton(/Apple/i);

    expect(api.listRequests('POST /auth/apple')[1].body).toMatchObject({
      displayName: 'Lena Sommer',
    });
  });

  it.each([
    ['no message for a cancelled', () => Promise.resolve(null), 0],
    ['a message for a failed', () => Promise.reject(new Error('1000')), 1],
  ])('shows %s dialog', async (_case, requestCredential, expectedCount) => {
    await renderSignIn({ isSupported: true, requestCredential });

    await pressButton(/Apple/i);

    expect(screen.queryAllByText(/did not work/)).toHaveLength(expectedCount);
  });
});

describe('password reset', () => {
  async function submitReset(firstButtonLabel = 'Send code') {
    await fillField('E-mail', 'lena@example.org');
    await pressButton('Forgot password?');
    await pressButton(firstButtonLabel);
    await fillField('Code', '0123 4567');
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');
  }

  it('signs in with the code and the new password', async () => {
    const { api } = await renderSignIn();

    await submitReset();

    expect(
      api.listRequests('POST /auth/password-reset/confirm')[0].body,
    ).toEqual({
      email: 'lena@example.org',
      code: '01234567',
      newPassword: 'a new password',
    });
    expect(screen.getByText(DASHBOARD_TEXT)).toBeOnTheScreen();
  });

  it('accepts an existing code without replacing it', async () => {
    const { api } = await renderSignIn();

    await submitReset('I already have a code');

    expect(api.listRequests('POST /auth/password-reset')).toEqual([]);
    expect(screen.getByText(DASHBOARD_TEXT)).toBeOnTheScreen();
  });

  it('offers a new code after a refused one', async () => {
    const { api } = await renderSignIn();
    api.setHandler('POST /auth/password-reset/confirm', () =>
      createErrorResponse('invalid_reset_code'),
    );
    await submitReset();
    expect(screen.getByText(/wrong or no longer valid/)).toBeOnTheScreen();

    await pressButton('Send a new code');

    expect(api.listRequests('POST /auth/password-reset')[1].body).toEqual({
      email: 'lena@example.org',
      language: 'en',
    });
  });
});
