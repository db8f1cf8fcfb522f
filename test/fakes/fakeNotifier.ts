import type { Notifier } from '../../src/shared/ports';

export function createFakeNotifier() {
  return { cancelAll: async () => {} } satisfies Notifier;
}
