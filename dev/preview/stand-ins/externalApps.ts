import type { ExternalApps } from '../../../src/shared/ports';

export function createPreviewExternalApps(): ExternalApps {
  return {};
}
