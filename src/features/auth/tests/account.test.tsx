import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  openProperty,
  pressButton,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import { buildProperty } from '../../../../test/factories';
import { createErrorResponse } from '../../../../test/fakes/fakeApi';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';

const property = buildProperty();
const CLEARED_DEVICE = {
  userKeys: [],
  account: null,
  tokens: null,
  areRemindersCancelled: true,
};

async function renderAppWithData() {
  const app = await renderApp({ property: [property] });
  const { services, storage } = app;
  const cancelAll = jest.spyOn(services.notifier, 'cancelAll');
  return {
    ...app,
    /** The user's storage holds the records, the outbox and the chat. */
    readDeviceState: async () => ({
      userKeys: await storage.getAllKeys(),
      account: await services.openStorage('giebel-device').getItem('account'),
      tokens: await services.tokenStore.loadTokens(),
      areRemindersCancelled: cancelAll.mock.calls.length > 0,
    }),
  };
}

async function addThreeNotesOffline({ setOnline }) {
  await setOnline(false);
  await openProperty(property.title);
  await selectTab('Notes');
  for (const note of ['Roof is new', 'Cellar is dry', 'Tenant leaves']) {
    await fillField('New note', note);
    await pressButton('Add note');
  }
}

function createEmptyResponse() {
  return new Response(null, { status: 204 });
}

describe('a sign-in that expires with three offline notes', () => {
  async function renderExpiredApp() {
    const app = await renderAppWithData();
    const { api } = app;
    await addThreeNotesOffline(app);
    api.setHandler('POST /sync', () => createErrorResponse('unauthorized'));
    api.setHandler('POST /auth/refresh', () =>
      createErrorResponse('invalid_refresh_token'),
    );
    await app.setOnline(true);
    await screen.findByText('Please sign in again');

    const syncedMutations = [];
    api.setHandler('POST /sync', ({ body }) => {
      syncedMutations.push(...body.mutations);
      return api.applyMutations(body.mutations);
    });
    return { ...app, syncedMutations };
  }

  async function submitPassword() {
    await fillField('Password', 'long enough');
    await pressButton('Sign in');
  }

  it('syncs each note once when the same user signs in', async () => {
    const { syncedMutations, restartApp } = await renderExpiredApp();
    await restartApp();

    await submitPassword();
    await restartApp();

    expect(
      syncedMutations.map(({ fields }) => fields.notes.split('\n').at(-1)),
    ).toEqual(['Roof is new', 'Cellar is dry', 'Tenant leaves']);
  });

  it('exposes nothing to another user', async () => {
    const { api, syncedMutations, readDeviceState } = await renderExpiredApp();
    api.updateAccount({ id: 'other-user', email: 'tom@example.org' });
    api.setHandler('GET /changes', () => ({
      changes: [],
      cursor: 0,
      hasMore: false,
      serverTime: TEST_NOW,
    }));

    await fillField('E-mail', 'tom@example.org');
    await submitPassword();

    expect(screen.getByText('Add your first property')).toBeOnTheScreen();
    expect(syncedMutations).toEqual([]);
    expect((await readDeviceState()).areRemindersCancelled).toBe(true);
  });

  it('lets the user remove the data without signing in', async () => {
    const { readDeviceState } = await renderExpiredApp();

    await pressButton('Remove data from this device');
    await pressButton('Remove data');

    expect(await readDeviceState()).toEqual(CLEARED_DEVICE);
  });
});

describe('signing out', () => {
  it('warns about unsynced changes', async () => {
    await addThreeNotesOffline(await renderAppWithData());
    await pressButton('Back');
    await selectTab('Dashboard');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(
      screen.getByText('3 changes have not been synced and will be lost.'),
    ).toBeOnTheScreen();
  });

  it('clears the device', async () => {
    const { readDeviceState } = await renderAppWithData();
    await pressButton('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await readDeviceState()).toEqual(CLEARED_DEVICE);
  });
});

describe('changing the password', () => {
  async function submitPasswordChange(handler) {
    const { api } = await renderApp();
    api.setHandler('POST /account/password', handler);
    await pressButton('Settings');
    await pressButton('Change password');
    await fillField('Current password', 'old password');
    await fillField('New password', 'new password');
    await pressButton('Save');
    return api.listRequests('POST /account/password')[0];
  }

  it('sends both passwords and closes the sheet', async () => {
    const { body } = await submitPasswordChange(createEmptyResponse);

    expect(body).toEqual({
      currentPassword: 'old password',
      newPassword: 'new password',
    });
    expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen();
  });

  it('reports a wrong current password', async () => {
    await submitPasswordChange(() => createErrorResponse('incorrect_password'));

    expect(screen.getByText(/not your current password/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function openDeletion(handler = createEmptyResponse) {
    const app = await renderAppWithData();
    app.api.setHandler('DELETE /account', handler);
    await pressButton('Settings');
    await pressButton('Delete account');
    return app;
  }

  it('says that the subscription continues', async () => {
    await openDeletion();

    await pressButton('Delete account');

    expect(
      screen.getByText(/until you cancel it in the store/),
    ).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const { api } = await openDeletion();

    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(api.listRequests('DELETE /account')).toEqual([]);
  });

  it('clears the device after the server has confirmed', async () => {
    const { readDeviceState } = await openDeletion();

    await pressButton('Delete account');
    await pressButton('Delete permanently');

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
    expect(await readDeviceState()).toEqual(CLEARED_DEVICE);
  });

  it('keeps the data when the server fails', async () => {
    const { readRecords } = await openDeletion(() =>
      createErrorResponse('internal_error'),
    );

    await pressButton('Delete account');
    await pressButton('Delete permanently');

    expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
    expect(await readRecords('property')).toHaveLength(1);
  });

  it('is unavailable offline', async () => {
    const { setOnline } = await openDeletion();

    await setOnline(false);

    expect(getControl('button', 'Delete account')).toBeDisabled();
  });
});
