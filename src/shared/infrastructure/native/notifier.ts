import type { Notifier } from '../../ports';

export function createNativeNotifier(): Notifier {
  return { cancelAll: async () => {} };
}
