import { randomUUID } from 'node:crypto';
import type {
  ChangesPage,
  EntityName,
  Plan,
  SignInResponse,
} from '@giebel/core';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, runAndSettle } from '../../app/interactions';
import { launchApp } from '../../app/renderApp';
import { buildCreateMutations, type RecordLists } from '../../factories';
import { createFakeServices } from '../../fakes/createFakeServices';

const API_URL = process.env.ACCEPTANCE_API_URL as string;
export const SERVER_WAIT_OPTIONS = { timeout: 30_000 };

/** The app's own requests finish meanwhile, so React must be able to render. */
async function sendJson<Result>(
  method: string,
  path: string,
  body?: object,
  accessToken = '',
): Promise<Result> {
  let result: unknown;
  await runAndSettle(async () => {
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    result = await response.json();
  });
  return result as Result;
}

/** Registers a user on the real server and stores records in that account. */
export async function createAccount(plan: Plan, records: RecordLists = {}) {
  const credentials = {
    email: `${randomUUID()}@example.org`,
    password: randomUUID(),
  };
  const { accessToken, account } = await sendJson<SignInResponse>(
    'POST',
    '/auth/register',
    { ...credentials, displayName: 'Lena Sommer' },
  );
  const sendRequest = <Result>(method: string, path: string, body?: object) =>
    sendJson<Result>(method, path, body, accessToken);
  if (plan === 'premium') {
    await sendRequest('POST', '/test/premium');
  }
  await sendRequest('POST', '/sync', {
    mutations: buildCreateMutations(records),
  });

  return {
    id: account.id,
    ...credentials,
    sendRequest,
    async pullRecords(entity: EntityName) {
      const { changes } = await sendRequest<ChangesPage>(
        'GET',
        '/changes?since=0',
      );
      return changes.flatMap(change =>
        change.entity === entity && change.record ? [change.record] : [],
      );
    },
  };
}

/** Starts the app on a new device, signs in and waits for the first sync. Returns the device's services. */
export async function signInOnNewDevice({
  email,
  password,
}: {
  email: string;
  password: string;
}) {
  const services = createFakeServices(API_URL);
  await launchApp(services);
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
  await waitFor(() => screen.getByText(/, Lena$/), SERVER_WAIT_OPTIONS);
  return services;
}
