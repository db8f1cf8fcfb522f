import { startMockAppleId } from '../../../../../test/server/fakes/mockAppleId';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';
import { createAppleIdClient } from '../apple/appleIdClient';

/** Gives the enclosing test file a server whose real Apple client talks to a mock. */
export function setUpIdentityServer() {
  const mockAppleId = {} as Awaited<ReturnType<typeof startMockAppleId>>;
  const testServer = setUpTestServer(async () => {
    Object.assign(mockAppleId, await startMockAppleId());
    return { appleIdClient: createAppleIdClient(mockAppleId.clientConfig) };
  });
  afterEach(() => mockAppleId.failingPaths.clear());
  afterAll(() => mockAppleId.close());

  function postJson(url: string, body?: object) {
    return testServer.server.inject({ method: 'POST', url, body });
  }

  async function requestNonce(): Promise<string> {
    return (await postJson('/auth/apple/nonce')).json().nonce;
  }

  async function buildAppleRequest(claims = {}) {
    const nonce = await requestNonce();
    return {
      nonce,
      identityToken: await mockAppleId.signIdentityToken(nonce, claims),
      authorizationCode: 'code',
    };
  }

  async function signInWithApple(claims = {}, fields = {}) {
    const request = await buildAppleRequest(claims);
    return postJson('/auth/apple', { ...request, ...fields });
  }

  async function requestResetMail(email: string, language?: string) {
    const mail = testServer.mailer.waitForMail(email);
    await postJson('/auth/password-reset', { email, language });
    return mail;
  }

  async function requestResetCode(email: string) {
    return /\d{8}/.exec((await requestResetMail(email)).text)?.[0];
  }

  return {
    testServer,
    mockAppleId,
    postJson,
    requestNonce,
    buildAppleRequest,
    signInWithApple,
    requestResetMail,
    requestResetCode,
  };
}
