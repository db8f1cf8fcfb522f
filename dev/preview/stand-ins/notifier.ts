import type { Notifier } from '../../../src/shared/ports';

export function createPreviewNotifier(): Notifier {
  return { cancelAll: async () => {} };
}
