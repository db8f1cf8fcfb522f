import type { ExternalApps } from '../../src/shared/ports';

export function createFakeExternalApps() {
  return {} satisfies ExternalApps;
}
