import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import { buildCreateMutation, buildProperty } from '../../../../test/factories';

async function saveNewProperty() {
  await pressButton('Add');
  await fillField('Title', 'Corner house');
  await pressButton('Save property');
}

it("pulls another device's change on return to the foreground", async () => {
  const { api, enterForeground } = await renderApp();
  await selectTab('Pipeline');
  api.applyMutations([
    buildCreateMutation('property', buildProperty({ title: 'Corner house' })),
  ]);

  await enterForeground();

  expect(screen.getByText('Corner house')).toBeOnTheScreen();
});

it('counts the waiting changes while offline', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);

  await saveNewProperty();
  await pressButton('Back');

  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});

it('shows a failed save and keeps the input when storage is full', async () => {
  const { storage } = await renderApp();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

  await saveNewProperty();

  expect(screen.getByText(/Free up storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Corner house');
});

it('tells the user about a corrupt unsynced change', async () => {
  const { storage, restartApp } = await renderApp();
  storage.values.set('outbox:1', '{"sequence":');

  await restartApp();

  expect(screen.getByText(/1 unsynced change was damaged/)).toBeOnTheScreen();
});

describe('a rejected change', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ account: { plan: 'free' } });
    app.api.setHandler('POST /sync', ({ body }) => ({
      results: body.mutations.map(({ id }) => ({
        id,
        status: 'rejected',
        code: 'property_limit_reached',
      })),
    }));
    await saveNewProperty();
    app.api.setHandler('POST /sync', ({ body }) =>
      app.api.applyMutations(body.mutations),
    );
    await pressButton('Back');
    await pressButton(/needs your review/);
  });

  it('is announced in a toast', () => {
    expect(screen.getByText('1 change could not be synced')).toBeOnTheScreen();
  });

  it('syncs after Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('syncs after an upgrade', async () => {
    app.api.updateAccount({ plan: 'premium' });

    await app.enterForeground();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('is removed by Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await app.readRecords('property')).toEqual([]);
  });
});
