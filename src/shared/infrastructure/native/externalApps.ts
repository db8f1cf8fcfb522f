import type { ExternalApps } from '../../ports';

export function createNativeExternalApps(): ExternalApps {
  return {};
}
