import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  KeyValueStorage,
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../ports';
import { THEMES } from '../../ui/theme/tokens';
import { createSerialQueue } from '../serialQueue';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** On Android, Notifee parses title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function createTrigger(notification: LocalNotification): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: notification.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: notification.id,
      title: escapeText(notification.title),
      body: escapeText(notification.body),
      data: { propertyId: notification.propertyId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: THEMES.light.colors.primary,
        pressAction: { id: 'default' },
        showTimestamp: true,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.triggerAt.getTime(),
      // Notifee silently drops an exact alarm that the app has no permission for.
      alarmManager: {
        type: notification.isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

async function readPermission(
  storage: KeyValueStorage,
): Promise<NotificationPermission> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  const hasExactAlarms = android.alarm !== AndroidNotificationSetting.DISABLED;
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    const isBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
    return { status: isBlocked ? 'denied' : 'granted', hasExactAlarms };
  }
  // Android also reports DENIED before the first request.
  const hasRequested =
    Platform.OS === 'android'
      ? (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return { status: hasRequested ? 'denied' : 'undetermined', hasExactAlarms };
}

function observePresses(): Notifier['subscribeToPress'] {
  // One tap can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();
  let currentListener: ((propertyId: string) => void) | undefined;
  let queuedPropertyId: string | undefined;

  function flushQueuedPress() {
    if (currentListener && queuedPropertyId) {
      currentListener(queuedPropertyId);
      queuedPropertyId = undefined;
    }
  }

  function handlePress({ id, data }: Notification = {}) {
    if (typeof data?.propertyId === 'string' && !pressedIds.has(id)) {
      pressedIds.add(id);
      queuedPropertyId = data.propertyId;
      flushQueuedPress();
    }
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return function subscribeToPress(listener) {
    currentListener = listener;
    flushQueuedPress();
    // iOS reports the tap that launched the app as an event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification), console.error);
    }
    return () => {
      currentListener = undefined;
    };
  };
}

/** Call it while the bundle loads, as Notifee needs its background handler before any component mounts. */
export function createNativeNotifier(deviceStorage: KeyValueStorage): Notifier {
  // Android runs Notifee's calls on a thread pool, where cancelAll could overtake a schedule.
  const enqueueOperation = createSerialQueue();
  return {
    schedule: notification =>
      enqueueOperation(() => createTrigger(notification)),
    cancel: id => enqueueOperation(() => notifee.cancelTriggerNotification(id)),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    permissionStatus: () => readPermission(deviceStorage),
    async requestPermission() {
      // Stored first, so that full storage cannot make the prompt repeat.
      await deviceStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      await notifee.requestPermission();
    },
    openNotificationSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPress: observePresses(),
  };
}
