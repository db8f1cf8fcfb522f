export interface NotificationPermission {
  status: 'granted' | 'denied' | 'undetermined';
  /** Without exact alarms, Android may deliver a notification an hour late. */
  hasExactAlarms: boolean;
}

export interface LocalNotification {
  id: string;
  triggerAt: Date;
  isExact: boolean;
  title: string;
  body: string;
  /** The name under which Android's settings list these notifications. */
  channelName: string;
  /** The property that a tap opens. */
  propertyId: string;
}

export interface Notifier {
  /** Replaces a pending notification with the same id. triggerAt must be in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes the notifications that are already displayed. */
  cancelAll(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  permissionStatus(): Promise<NotificationPermission>;
  /** Resolves once the user has answered the system's prompt. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** listener also receives a tap from before the subscription, such as the one that launched the app. */
  subscribeToPress(listener: (propertyId: string) => void): () => void;
}
