import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  pressButton,
  pressControl,
  runAndSettle,
  selectOption,
  selectTab,
} from '../../../../test/app/interactions';
import { launchApp, renderApp } from '../../../../test/app/renderApp';
import { buildProperty, buildTask } from '../../../../test/factories';

const property = buildProperty({ street: 'Lindenstraße 14' });
const task = buildTask({ propertyId: property.id, dueAt: '2027-01-08T22:30' });
const records = { property: [property], task: [task] };

describe('a tap on a notification', () => {
  it('opens the property from a cold start', async () => {
    const { services } = await renderApp(records);
    screen.unmount();

    services.notifier.emitPress(property.id);
    await launchApp(services);

    expect(await screen.findByText('Lindenstraße 14')).toBeOnTheScreen();
  });

  it('explains that the property has been deleted', async () => {
    const { services } = await renderApp();

    await runAndSettle(() => services.notifier.emitPress(property.id));

    expect(
      screen.getByText('This property no longer exists.'),
    ).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  async function openAgendaWhileDenied() {
    const app = await renderApp({
      ...records,
      beforeLaunch: ({ services }) =>
        services.notifier.setPermission({ status: 'denied' }),
    });
    await selectTab('Agenda');
    return app;
  }

  it("shows an Agenda banner that opens the system's settings", async () => {
    const { services } = await openAgendaWhileDenied();

    await pressButton(/Reminders are off/);

    expect(services.notifier.openedSystemScreens).toEqual([
      'notificationSettings',
    ]);
  });

  it('ends when the user returns with the permission granted', async () => {
    const { services, enterForeground } = await openAgendaWhileDenied();
    services.notifier.setPermission({ status: 'granted' });

    await enterForeground();

    await waitFor(() =>
      expect(screen.queryAllByText('Reminders are off').length).toBe(0),
    );
    expect(services.notifier.listPending()).toHaveLength(1);
  });
});

describe('Settings', () => {
  it('offers exact timing while it is not allowed', async () => {
    const { services } = await renderApp({
      beforeLaunch: fakes =>
        fakes.services.notifier.setPermission({ hasExactAlarms: false }),
    });

    await pressButton('Settings');
    await pressButton(/Allow exact timing/);

    expect(services.notifier.openedSystemScreens).toEqual([
      'exactAlarmSettings',
    ]);
  });

  it('turns quiet hours off', async () => {
    const { services } = await renderApp({
      ...records,
      settings: { quietStart: '21:00', quietEnd: '07:00' },
    });

    await pressButton('Settings');
    await pressButton(/21:00–07:00/);
    await pressControl('switch', 'Use quiet hours');
    await pressButton('Save');

    expect(services.notifier.listTriggerTimes()).toEqual([
      new Date('2027-01-08T22:30'),
    ]);
  });

  it('refuses quiet hours that end when they start', async () => {
    await renderApp({ settings: { quietStart: '21:00', quietEnd: '07:00' } });

    await pressButton('Settings');
    await pressButton(/Quiet hours/);
    await fillField('Until', '2027-01-08T21:00');

    expect(screen.getByText('Choose two different times')).toBeOnTheScreen();
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  it('switches to daily reminders', async () => {
    const { services } = await renderApp(records);

    await pressButton('Settings');
    await pressButton(/Frequency/);
    await selectOption('Daily until done');

    expect(services.notifier.listTriggerTimes()[1]).toEqual(
      new Date('2027-01-09T22:30'),
    );
  });

  it('rewrites pending notifications in a newly selected language', async () => {
    const { services } = await renderApp(records);

    await pressButton('Settings');
    await pressButton(/Language/);
    await selectOption('Deutsch');

    expect(services.notifier.listPending()).toMatchObject([
      { body: 'Eine Wiedervorlage ist fällig.', channelName: 'Erinnerungen' },
    ]);
  });
});
