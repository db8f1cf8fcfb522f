import type { AppleAuth } from '../../../src/shared/ports';

export function createPreviewAppleAuth(): AppleAuth {
  return {};
}
