import { generateKeyPairSync } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { appleIdentities } from '../../../db/schema/identity';
import { settings } from '../../../db/schema/records';
import { createAppleIdClient } from '../apple/appleIdClient';
import { setUpIdentityServer } from './setUpIdentityServer';

const {
  testServer,
  mockAppleId,
  postJson,
  requestNonce,
  buildAppleRequest,
  signInWithApple,
} = setUpIdentityServer();

function expectRefusal(response) {
  expect([response.statusCode, response.json().code]).toEqual([
    401,
    'invalid_apple_token',
  ]);
}

describe('a valid identity token', () => {
  it('creates an account without a password', async () => {
    const response = await signInWithApple({ email: 'Lena@example.org' });

    expect(response.json().account).toMatchObject({
      email: 'lena@example.org',
      hasPassword: false,
      plan: 'free',
    });
  });

  it('keeps the name of the first sign-in', async () => {
    await signInWithApple({ sub: 'named' }, { displayName: 'Lena Sommer' });

    const { account } = (await signInWithApple({ sub: 'named' })).json();

    expect(
      await testServer.database
        .select({ displayName: settings.displayName })
        .from(settings)
        .where(eq(settings.userId, account.id)),
    ).toEqual([{ displayName: 'Lena Sommer' }]);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const [first, second] = await Promise.all([
      signInWithApple({ sub: 'concurrent' }),
      signInWithApple({ sub: 'concurrent' }),
    ]);

    expect(first.json().account.id).toBe(second.json().account.id);
  });

  it('never opens a password account that has the same address', async () => {
    const { id, email } = await registerTestUser(testServer);

    expect((await signInWithApple({ email })).json().account.id).not.toBe(id);
  });

  it('signs in without an email claim', async () => {
    expect((await signInWithApple({ email: undefined })).statusCode).toBe(200);
  });

  it('signs in although the name is too long', async () => {
    const response = await signInWithApple({}, { displayName: 'x'.repeat(81) });

    expect(response.statusCode).toBe(200);
  });

  it('signs in although the code exchange fails', async () => {
    mockAppleId.failingPaths.add('/auth/token');

    expect((await signInWithApple()).statusCode).toBe(200);
  });

  it("stores Apple's refresh token as a compact JWE", async () => {
    await signInWithApple({ sub: 'encrypted' });

    const [identity] = await testServer.database
      .select()
      .from(appleIdentities)
      .where(eq(appleIdentities.subject, 'encrypted'));

    expect(identity.encryptedRefreshToken.split('.')).toHaveLength(5);
  });
});

describe('POST /auth/apple refuses', () => {
  it.each([
    ['an expired token', { exp: Date.parse('2027-01-08T08:59:59Z') / 1000 }],
    ['a token without expiry', { exp: undefined }],
    ['a wrong audience', { aud: 'org.example.other' }],
    ['a wrong issuer', { iss: 'https://example.org' }],
    ['a token without a subject', { sub: undefined }],
    ['a token without a nonce', { nonce: undefined }],
  ])('%s', async (_description, claims) => {
    expectRefusal(await signInWithApple(claims));
  });

  it('a wrong signature', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const request = await buildAppleRequest();
    const identityToken = await mockAppleId.signIdentityToken(
      request.nonce,
      {},
      privateKey,
    );

    expectRefusal(await postJson('/auth/apple', { ...request, identityToken }));
  });

  it("an unsigned token, such as the preview's", async () => {
    const request = await buildAppleRequest();
    const claims = decodeJwt(request.identityToken);
    const identityToken = new UnsecuredJWT(claims).encode();

    expectRefusal(await postJson('/auth/apple', { ...request, identityToken }));
  });

  it('a token that has been used', async () => {
    const request = await buildAppleRequest();
    await postJson('/auth/apple', request);

    expectRefusal(await postJson('/auth/apple', request));
  });

  it("one user's token with another user's nonce", async () => {
    expectRefusal(await signInWithApple({}, { nonce: await requestNonce() }));
  });

  it('a nonce that the server did not issue', async () => {
    const nonce = 'chosen-by-the-client';
    const identityToken = await mockAppleId.signIdentityToken(nonce);

    expectRefusal(await signInWithApple({}, { nonce, identityToken }));
  });

  it('a nonce after ten minutes', async () => {
    const request = await buildAppleRequest();
    testServer.clock.advanceTime(10 * 60_000);

    expectRefusal(await postJson('/auth/apple', request));
  });
});

describe('createAppleIdClient', () => {
  it('reports unavailable public keys as an outage', async () => {
    mockAppleId.failingPaths.add('/auth/keys');
    const client = createAppleIdClient(mockAppleId.clientConfig);
    const identityToken = await mockAppleId.signIdentityToken('nonce');

    await expect(
      client.verifyIdentityToken(identityToken, testServer.clock.now()),
    ).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it("reports Apple's error code for a wrong teamId", async () => {
    const client = createAppleIdClient({
      ...mockAppleId.clientConfig,
      teamId: 'OTHERTEAM1',
    });

    await expect(
      client.exchangeAuthorizationCode('code', testServer.clock.now()),
    ).rejects.toMatchObject({ code: 'invalid_client' });
  });
});
