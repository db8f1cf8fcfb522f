import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/shared/ports';

export function createFakeNotifier() {
  const pendingById = new Map<string, LocalNotification>();
  const permission: NotificationPermission = {
    status: 'granted',
    hasExactAlarms: true,
  };
  const openedSystemScreens: string[] = [];
  let pressListener: ((propertyId: string) => void) | undefined;
  let launchPropertyId: string | undefined;

  const notifier: Notifier = {
    schedule: async notification =>
      void pendingById.set(notification.id, notification),
    cancel: async id => void pendingById.delete(id),
    cancelAll: async () => pendingById.clear(),
    listPendingIds: async () => Array.from(pendingById.keys()),
    permissionStatus: async () => ({ ...permission }),
    async requestPermission() {
      openedSystemScreens.push('permissionPrompt');
      permission.status = 'granted';
    },
    openNotificationSettings: async () =>
      void openedSystemScreens.push('notificationSettings'),
    openExactAlarmSettings: async () =>
      void openedSystemScreens.push('exactAlarmSettings'),
    subscribeToPress(listener) {
      pressListener = listener;
      if (launchPropertyId) {
        listener(launchPropertyId);
        launchPropertyId = undefined;
      }
      return () => void (pressListener = undefined);
    },
  };

  const listPending = () =>
    Array.from(pendingById.values()).sort(
      (left, right) => left.triggerAt.getTime() - right.triggerAt.getTime(),
    );

  return {
    ...notifier,
    openedSystemScreens,
    /** Returns the pending notifications, the earliest first. */
    listPending,
    listTriggerTimes: () => listPending().map(({ triggerAt }) => triggerAt),
    setPermission: (changes: Partial<NotificationPermission>) =>
      void Object.assign(permission, changes),
    /** Removes the notifications that the system has displayed by now. */
    deliverDue: (now: Date) =>
      listPending()
        .filter(({ triggerAt }) => triggerAt <= now)
        .forEach(({ id }) => pendingById.delete(id)),
    /** Before the app is launched, this is the tap that launches it. */
    emitPress(propertyId: string) {
      if (pressListener) {
        pressListener(propertyId);
      } else {
        launchPropertyId = propertyId;
      }
    },
  };
}
