import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';

async function openSettingsRow(name: RegExp) {
  await pressButton('Settings');
  await pressButton(name);
}

describe('language', () => {
  it('changes at once', async () => {
    await renderApp();
    await openSettingsRow(/Language/);

    await selectOption('Deutsch');

    expect(
      screen.getByRole('heading', { name: 'Einstellungen' }),
    ).toBeOnTheScreen();
  });

  it("can follow the first supported one of the device's languages", async () => {
    await renderApp({
      settings: { locale: 'en' },
      beforeLaunch({ services }) {
        services.getDeviceLanguages = () => ['tr-TR', 'de-AT', 'en-GB'];
      },
    });
    await openSettingsRow(/Language/);

    await selectOption('Same as the device');

    expect(
      screen.getByRole('heading', { name: 'Einstellungen' }),
    ).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('stays dark after a restart', async () => {
    const { restartApp } = await renderApp();
    await openSettingsRow(/Appearance/);

    await selectOption('Dark');
    await restartApp();

    expect(screen.getByText('Welcome, Lena')).toHaveStyle({ color: '#F8FAFC' });
  });

  it("also applies to the system's pickers and bars", async () => {
    const setColorScheme = jest.fn();
    await renderApp({
      beforeLaunch({ services }) {
        services.setColorScheme = setColorScheme;
      },
    });
    await openSettingsRow(/Appearance/);

    await selectOption('Dark');

    expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
  });
});

describe('display name', () => {
  async function saveDisplayName(displayName: string) {
    await openSettingsRow(/Lena Sommer/);
    await fillField('Your name', displayName);
    await pressButton('Save');
  }

  it('syncs without surrounding spaces', async () => {
    const { api } = await renderApp();

    await saveDisplayName(' Lena Winter ');

    expect(api.listRequests('POST /sync')[0].body.mutations).toMatchObject([
      { entity: 'settings', fields: { displayName: 'Lena Winter' } },
    ]);
  });

  it('cannot be blank', async () => {
    await renderApp();

    await saveDisplayName('  ');

    expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
  });
});
