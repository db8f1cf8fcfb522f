import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import type { LocalNotification, Notifier } from '../../../ports';
import { createNativeNotifier } from '../notifier';

jest.mock('@notifee/react-native', () => {
  const mock = jest.requireActual('@notifee/react-native/jest-mock');
  // The library's mock lacks this method.
  mock.default.openAlarmPermissionSettings = jest.fn();
  return mock;
});

const notifeeMock = jest.mocked(notifee);
const isAndroid = Platform.OS === 'android';
const notification: LocalNotification = {
  id: 'task-1:1799420400000',
  triggerAt: new Date(1799420400000),
  isExact: true,
  title: 'Attic flat',
  body: 'Ask for the rent roll',
  channelName: 'Reminders',
  propertyId: 'property-1',
};
const displayed = { id: notification.id, data: { propertyId: 'property-1' } };

let storage: ReturnType<typeof createMemoryStorage>;
let notifier: Notifier;

function mockSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  notifeeMock.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  } as NotificationSettings);
}

function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  notifeeMock[source].mock.lastCall?.[0]({
    type,
    detail: { notification: displayed },
  });
}

function mockInitialNotification() {
  notifeeMock.getInitialNotification.mockResolvedValue({
    notification: displayed,
    pressAction: { id: 'default' },
  });
}

async function subscribeListener() {
  const listener = jest.fn();
  notifier.subscribeToPress(listener);
  await new Promise<void>(resolve => setImmediate(resolve));
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
  storage = createMemoryStorage();
  notifier = createNativeNotifier(storage);
});

describe('schedule', () => {
  it('creates an audible channel before the trigger', async () => {
    await notifier.schedule(notification);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'reminders',
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    expect(notifeeMock.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      Number(notifeeMock.createTriggerNotification.mock.invocationCallOrder[0]),
    );
  });

  it('creates one exact, non-repeating trigger', async () => {
    await notifier.schedule(notification);

    expect(notifeeMock.createTriggerNotification.mock.calls).toEqual([
      [
        {
          id: 'task-1:1799420400000',
          title: 'Attic flat',
          body: 'Ask for the rent roll',
          data: { propertyId: 'property-1' },
          android: {
            channelId: 'reminders',
            smallIcon: 'ic_notification',
            color: '#2563EB',
            pressAction: { id: 'default' },
            showTimestamp: true,
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: 1799420400000,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      ],
    ]);
  });

  it('falls back to an inexact alarm', async () => {
    await notifier.schedule({ ...notification, isExact: false });

    expect(
      notifeeMock.createTriggerNotification.mock.lastCall?.[1],
    ).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('escapes markup on the platform that parses it', async () => {
    await notifier.schedule({ ...notification, body: 'A&B <a@example.org>' });

    expect(notifeeMock.createTriggerNotification.mock.lastCall?.[0].body).toBe(
      isAndroid ? 'A&amp;B &lt;a@example.org>' : 'A&B <a@example.org>',
    );
  });
});

describe('cancelling', () => {
  it('removes one trigger by id', async () => {
    await notifier.cancel('task-1:1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('task-1:1');
  });

  it('removes everything only after a schedule in progress', async () => {
    await Promise.all([notifier.schedule(notification), notifier.cancelAll()]);

    expect(
      notifeeMock.createTriggerNotification.mock.invocationCallOrder[0],
    ).toBeLessThan(
      Number(notifeeMock.cancelAllNotifications.mock.invocationCallOrder[0]),
    );
  });
});

describe('the permission', () => {
  it('is undetermined before the first request', async () => {
    mockSettings(
      isAndroid
        ? AuthorizationStatus.DENIED
        : AuthorizationStatus.NOT_DETERMINED,
    );

    expect((await notifier.permissionStatus()).status).toBe('undetermined');
  });

  it('is denied after a refused request and a restart', async () => {
    mockSettings(AuthorizationStatus.DENIED);
    await notifier.requestPermission();

    const { status } = await createNativeNotifier(storage).permissionStatus();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    expect(status).toBe('denied');
  });

  it('is denied while the channel is blocked', async () => {
    mockSettings(AuthorizationStatus.AUTHORIZED);
    notifeeMock.isChannelBlocked.mockResolvedValueOnce(true);

    expect((await notifier.permissionStatus()).status).toBe('denied');
  });

  it.each([
    ['ENABLED', true],
    ['DISABLED', false],
  ] as const)('maps the alarm setting %s', async (alarm, hasExactAlarms) => {
    mockSettings(
      AuthorizationStatus.AUTHORIZED,
      AndroidNotificationSetting[alarm],
    );

    expect(await notifier.permissionStatus()).toEqual({
      status: 'granted',
      hasExactAlarms,
    });
  });

  it("is changed in the platform's settings", async () => {
    await notifier.openNotificationSettings();

    expect(
      isAndroid ? notifee.openNotificationSettings : Linking.openSettings,
    ).toHaveBeenCalledWith();
  });

  it('for exact alarms has its own settings', async () => {
    await notifier.openExactAlarmSettings();

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledWith();
  });
});

describe('a tap', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'is reported from %s',
    async source => {
      const listener = await subscribeListener();

      emitEvent(source);

      expect(listener.mock.calls).toEqual([['property-1']]);
    },
  );

  it('that launched the app reaches a later subscriber', async () => {
    if (isAndroid) {
      mockInitialNotification();
    } else {
      emitEvent('onForegroundEvent');
    }

    expect((await subscribeListener()).mock.calls).toEqual([['property-1']]);
  });

  it('is reported once when it arrives twice', async () => {
    mockInitialNotification();
    const listener = await subscribeListener();

    emitEvent('onBackgroundEvent');
    emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not reported for a dismissal', async () => {
    const listener = await subscribeListener();

    emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });
});
