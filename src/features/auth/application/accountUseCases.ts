import type { PasswordChangeRequest, ResetCodeRequest } from '@giebel/core';
import { z } from 'zod';
import type { ApiClient } from '../../../shared/infrastructure';
import type { SessionManager } from './SessionManager';

export async function requestResetCode(
  api: ApiClient,
  body: ResetCodeRequest,
): Promise<void> {
  await api.sendRequest({
    method: 'POST',
    path: '/auth/password-reset',
    body,
    responseSchema: z.unknown(),
  });
}

export async function changePassword(
  api: ApiClient,
  body: PasswordChangeRequest,
): Promise<void> {
  await api.sendRequest({
    method: 'POST',
    path: '/account/password',
    body,
    responseSchema: z.unknown(),
  });
}

/** The device keeps its data until the server has confirmed the deletion. */
export async function deleteAccount(
  api: ApiClient,
  sessionManager: SessionManager,
): Promise<void> {
  await api.sendRequest({
    method: 'DELETE',
    path: '/account',
    responseSchema: z.unknown(),
  });
  await sessionManager.signOut();
}
