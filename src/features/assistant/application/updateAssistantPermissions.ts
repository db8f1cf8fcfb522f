import { accountSchema, type AccountUpdate } from '@giebel/core';
import type { UserSession } from '../../../shared/context';

export async function updateAssistantPermissions(
  { api, setAccount }: UserSession,
  update: AccountUpdate,
): Promise<void> {
  setAccount(
    await api.sendRequest({
      method: 'PATCH',
      path: '/account',
      body: update,
      responseSchema: accountSchema,
    }),
  );
}
