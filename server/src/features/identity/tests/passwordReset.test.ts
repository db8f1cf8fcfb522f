import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { passwordResetCodes } from '../../../db/schema/identity';
import { setUpIdentityServer } from './setUpIdentityServer';

const NEW_PASSWORD = 'a new password';

const {
  testServer,
  postJson,
  signInWithApple,
  requestResetMail,
  requestResetCode,
} = setUpIdentityServer();

async function startReset() {
  const user = await registerTestUser(testServer);
  return { ...user, code: await requestResetCode(user.email) };
}

function confirmReset(email, code) {
  return postJson('/auth/password-reset/confirm', {
    email,
    code,
    newPassword: NEW_PASSWORD,
  });
}

function changeFirstDigit(code) {
  return (code.startsWith('0') ? '1' : '0') + code.slice(1);
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

describe('POST /auth/password-reset', () => {
  it('writes the mail in the requested language', async () => {
    const { email } = await registerTestUser(testServer);

    expect((await requestResetMail(email, 'de')).subject).toBe(
      'Ihr Code für ein neues Giebel-Passwort',
    );
  });

  it('answers 204 for an unknown address', async () => {
    const response = await postJson('/auth/password-reset', {
      email: 'unknown@example.org',
    });

    expect(response.statusCode).toBe(204);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('connection refused'))],
    ['succeeds', () => Promise.resolve()],
  ])('answers 204 before the delivery %s', async (_outcome, getResult) => {
    const { email } = await registerTestUser(testServer);
    let finishDelivery;
    const delivery = new Promise(resolve => (finishDelivery = resolve));
    const sendMail = vi
      .spyOn(testServer.mailer, 'sendMail')
      .mockImplementation(() => delivery.then(getResult));

    const response = await postJson('/auth/password-reset', { email });
    await vi.waitUntil(() => sendMail.mock.calls.length > 0, 30_000);
    finishDelivery();
    sendMail.mockRestore();

    expect(response.statusCode).toBe(204);
  });

  it('sends no code to an Apple account', async () => {
    await signInWithApple({ email: 'apple@example.org' });

    await postJson('/auth/password-reset', { email: 'apple@example.org' });
    await startReset();

    expect(testServer.mailer.sentMails.map(mail => mail.to)).not.toContain(
      'apple@example.org',
    );
  });

  it('limits an address to five requests an hour', async () => {
    const responses = await repeatRequest(6, () =>
      postJson('/auth/password-reset', { email: 'limited@example.org' }),
    );

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      204, 204, 204, 204, 204, 429,
    ]);
  });

  it('stores no code in plain text', async () => {
    const { code } = await startReset();

    const rows = await testServer.database.select().from(passwordResetCodes);

    expect(JSON.stringify(rows)).not.toContain(code);
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('signs the user in', async () => {
    const { id, email, code } = await startReset();

    expect((await confirmReset(email, code)).json().account.id).toBe(id);
  });

  it('accepts a code that was typed in groups', async () => {
    const { email, code } = await startReset();
    const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)}\n`;

    expect((await confirmReset(email, typedCode)).statusCode).toBe(200);
  });

  it('lets a user who was blocked for wrong passwords use the new one', async () => {
    const { email, code } = await startReset();
    await repeatRequest(11, () =>
      postJson('/auth/login', { email, password: 'wrong' }),
    );

    await confirmReset(email, code);

    const credentials = { email, password: NEW_PASSWORD };
    expect((await postJson('/auth/login', credentials)).statusCode).toBe(200);
  });

  it('ends the other sessions', async () => {
    const { email, code, sendRequest } = await startReset();

    await confirmReset(email, code);

    expect((await sendRequest('GET', '/account')).statusCode).toBe(401);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { email, code } = await startReset();

    const responses = await repeatRequest(3, () => confirmReset(email, code));

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong codes, answers the right one with %i',
    async (attemptCount, expectedStatus) => {
      const { email, code } = await startReset();
      await repeatRequest(attemptCount, () =>
        confirmReset(email, changeFirstDigit(code)),
      );

      expect((await confirmReset(email, code)).statusCode).toBe(expectedStatus);
    },
  );

  it('refuses a code after 15 minutes', async () => {
    const { email, code } = await startReset();
    testServer.clock.advanceTime(15 * 60_000);

    expect((await confirmReset(email, code)).statusCode).toBe(400);
  });

  it('refuses a code once a newer one was sent', async () => {
    const { email, code } = await startReset();
    await requestResetCode(email);

    expect((await confirmReset(email, code)).statusCode).toBe(400);
  });

  it("refuses another user's code", async () => {
    const { email } = await startReset();
    const { code } = await startReset();

    expect((await confirmReset(email, code)).statusCode).toBe(400);
  });

  it('answers an unknown address like a wrong code', async () => {
    const { email, code } = await startReset();

    const wrongCodeResponse = await confirmReset(email, changeFirstDigit(code));
    const unknownResponse = await confirmReset('unknown@example.org', code);

    expect(wrongCodeResponse.json().code).toBe('invalid_reset_code');
    expect(unknownResponse.json()).toEqual(wrongCodeResponse.json());
  });
});
