import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../../src/shared/ports';
import { showToast } from '../../../src/shared/ui';

/** Store a NotificationPermission as JSON under this key to preview another state. */
const PERMISSION_KEY = 'notificationPermission';
const FULL_PERMISSION: NotificationPermission = {
  status: 'granted',
  hasExactAlarms: true,
};
const POLL_INTERVAL_MS = 1000;

/** Shows a due notification as a toast while the page is open. */
export function createPreviewNotifier(): Notifier {
  const pendingById = new Map<string, LocalNotification>();
  let pressListener: ((propertyId: string) => void) | undefined;

  function deliverIfDue(notification: LocalNotification) {
    if (notification.triggerAt.getTime() <= Date.now()) {
      pendingById.delete(notification.id);
      showToast({
        message: `${notification.title}\n${notification.body}`,
        action: {
          label: 'Open',
          onPress: () => pressListener?.(notification.propertyId),
        },
      });
    }
  }

  async function grantPermission() {
    localStorage.removeItem(PERMISSION_KEY);
    // The app treats this event as a return from the system's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  setInterval(() => pendingById.forEach(deliverIfDue), POLL_INTERVAL_MS);

  return {
    schedule: async notification =>
      void pendingById.set(notification.id, notification),
    cancel: async id => void pendingById.delete(id),
    cancelAll: async () => pendingById.clear(),
    listPendingIds: async () => Array.from(pendingById.keys()),
    permissionStatus: async () =>
      JSON.parse(localStorage.getItem(PERMISSION_KEY) ?? 'null') ??
      FULL_PERMISSION,
    requestPermission: grantPermission,
    openNotificationSettings: grantPermission,
    openExactAlarmSettings: grantPermission,
    subscribeToPress(listener) {
      pressListener = listener;
      return () => void (pressListener = undefined);
    },
  };
}
