import { screen, waitFor } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import {
  fillField,
  getControl,
  openProperty,
  pressButton,
  runAndSettle,
  selectOption,
  selectTab,
} from '../app/interactions';
import { buildProperty } from '../factories';
import {
  createAccount,
  SERVER_WAIT_OPTIONS,
  signInOnNewDevice,
} from './support/scenario';

const property = buildProperty();

defineFeature(loadFeature('test/acceptance/pipeline.feature'), test => {
  test('1. Empty start', ({ given, when, then }) => {
    let account;
    given('a new account with no data', async () => {
      account = await createAccount('free');
    });
    when('I open the dashboard', () => signInOnNewDevice(account));
    then('the empty state shows with Add and Import', () => {
      expect(screen.getByText('Add your first property')).toBeOnTheScreen();
      expect(getControl('button', 'Add')).toBeEnabled();
      expect(getControl('button', 'Import')).toBeEnabled();
    });
  });

  test('2. Free property limit', ({ given, when, then, and }) => {
    let account;
    given('a free user with 15 properties', async () => {
      account = await createAccount('free', {
        property: Array.from({ length: 15 }, () => buildProperty()),
      });
      await signInOnNewDevice(account);
    });
    when('I save a new property', async () => {
      await selectTab('Pipeline');
      await pressButton('Add property');
      await fillField('Title', 'Sixteenth');
      await pressButton('Save property');
    });
    then('the paywall opens', () => {
      expect(
        screen.getByText('You have used all 15 free properties.'),
      ).toBeOnTheScreen();
    });
    and('the account still has 15 properties', async () => {
      expect(await account.pullRecords('property')).toHaveLength(15);
    });
  });

  test('6. Archive', ({ given, when, then, and }) => {
    given('an active property', async () => {
      await signInOnNewDevice(
        await createAccount('free', { property: [property] }),
      );
    });
    when('I set its status to rejected', async () => {
      await openProperty(property.title);
      await pressButton(/Change status/);
      await selectOption('Rejected');
      await pressButton('Mark as rejected');
      await pressButton('Back');
    });
    then('it has left the pipeline', () => {
      expect(screen.getByText('No active property')).toBeOnTheScreen();
    });
    and('it appears in the archive', async () => {
      await selectTab('Archive');
      expect(screen.getByText(property.title)).toBeOnTheScreen();
    });
  });

  test('12. Offline', ({ given, when, then, and }) => {
    const note = 'The cellar is dry.';
    let account;
    let services;
    given('a device in airplane mode', async () => {
      account = await createAccount('free', { property: [property] });
      services = await signInOnNewDevice(account);
      await runAndSettle(() => services.emitConnectivity(false));
    });
    when('I add a note', async () => {
      await openProperty(property.title);
      await selectTab('Notes');
      await fillField('New note', note);
      await pressButton('Add note');
      expect(await account.pullRecords('property')).toMatchObject([
        { notes: '' },
      ]);
    });
    and('the device reconnects', async () => {
      await runAndSettle(() => services.emitConnectivity(true));
      await waitFor(
        async () =>
          expect(await account.pullRecords('property')).toMatchObject([
            { notes: note },
          ]),
        SERVER_WAIT_OPTIONS,
      );
    });
    then('the note is visible on a second device after sign-in', async () => {
      screen.unmount();
      await signInOnNewDevice(account);
      await openProperty(property.title);
      await selectTab('Notes');
      expect(screen.getByText(note)).toBeOnTheScreen();
    });
  });
});
