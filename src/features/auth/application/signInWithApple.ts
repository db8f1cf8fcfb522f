import {
  appleNonceResponseSchema,
  type AppleSignInRequest,
} from '@giebel/core';
import { DEVICE_STORAGE_NAME } from '../../../shared/infrastructure';
import type { Services } from '../../../shared/ports';
import type { SessionManager } from './SessionManager';

/** Resolves without a session when the user cancels Apple's dialog. */
export async function signInWithApple(
  sessionManager: SessionManager,
  { appleAuth, openStorage }: Services,
): Promise<void> {
  const { nonce } = await sessionManager.publicApi.sendRequest({
    method: 'POST',
    path: '/auth/apple/nonce',
    body: {},
    responseSchema: appleNonceResponseSchema,
  });
  const credential = await appleAuth.requestCredential(nonce);
  if (!credential) {
    return;
  }

  // Apple sends the name once, so it is stored until the server has received it.
  const { appleUserId, fullName, identityToken, authorizationCode } =
    credential;
  const storage = openStorage(DEVICE_STORAGE_NAME);
  const nameKey = `appleName:${appleUserId}`;
  if (fullName !== '') {
    await storage.setItem(nameKey, fullName);
  }
  await sessionManager.signIn('/auth/apple', {
    identityToken,
    authorizationCode,
    nonce,
    displayName: (await storage.getItem(nameKey)) ?? '',
  } satisfies AppleSignInRequest);
  await storage.removeItem(nameKey);
}
