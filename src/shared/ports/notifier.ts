export interface Notifier {
  cancelAll(): Promise<void>;
}
